import { createHash } from "node:crypto";

import { test as baseTest } from "@playwright/test";

import { startTemporaryStack } from "../scripts/temporary-stack.mjs";

export { expect } from "@playwright/test";

export const SEED_PASSWORD = "trato-dev";

const STACK_TIMEOUT_MS = 180_000;
const CODE_VERIFIER = "v".repeat(50);
const OAUTH_CLIENT = {
  client_id: "trato-mobile",
  redirect_uri: "br.com.trato.app:/oauth"
};

export const AUTHORIZATION_PATH = `/auth/authorize?${new URLSearchParams({
  ...OAUTH_CLIENT,
  response_type: "code",
  state: "state-1",
  code_challenge: createHash("sha256")
    .update(CODE_VERIFIER)
    .digest("base64url"),
  code_challenge_method: "S256"
})}`;

/** Redeems the code in the redirect of a sign-in; returns the headers of an API request. */
export async function exchangeCode(request, redirectResponse) {
  const code = new URL(redirectResponse.headers().location).searchParams.get(
    "code"
  );
  const response = await request.post("/auth/token", {
    form: {
      ...OAUTH_CLIENT,
      grant_type: "authorization_code",
      code,
      code_verifier: CODE_VERIFIER
    },
    failOnStatusCode: true
  });
  return { Authorization: `Bearer ${(await response.json()).access_token}` };
}

export const test = baseTest.extend({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, provide) => {
      const stack = await startTemporaryStack({ seed: true });
      await provide(stack);
      await stack.stop();
    },
    { scope: "worker", timeout: STACK_TIMEOUT_MS }
  ],

  baseURL: ({ stack }, provide) => provide(stack.apiUrl),

  /** Calls the API as the seeded agent. */
  agentApi: async ({ playwright, request, baseURL }, provide) => {
    const redirectResponse = await request.post(AUTHORIZATION_PATH, {
      form: { email: "agent@example.com", password: SEED_PASSWORD },
      maxRedirects: 0
    });
    const agentApi = await playwright.request.newContext({
      baseURL,
      extraHTTPHeaders: await exchangeCode(request, redirectResponse),
      failOnStatusCode: true
    });
    await provide(agentApi);
    await agentApi.dispose();
  }
});
