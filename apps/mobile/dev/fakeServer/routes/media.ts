import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";

export function addMediaRoutes({ http, records }: FakeServer): void {
  http.setRoute("get", "/documents", () =>
    buildPage(records.listRecords("document"))
  );
}
