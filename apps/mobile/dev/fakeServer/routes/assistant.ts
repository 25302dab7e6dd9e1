import type { FakeServer } from "../fakeServer";

export function addAssistantRoutes(server: FakeServer): void {
  void server;
}
