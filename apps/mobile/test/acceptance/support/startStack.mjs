import { startTemporaryStack } from "../../../../../scripts/temporary-stack.mjs";

export default async function startStack() {
  globalThis.stack = await startTemporaryStack();
  process.env.API_URL = globalThis.stack.apiUrl;
  process.env.FAKES_URL = globalThis.stack.fakesUrl;
}
