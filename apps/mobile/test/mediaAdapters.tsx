export function createTestMediaAdapters(network) {
  return { network };
}
