export default async function stopStack() {
  await globalThis.stack.stop();
}
