import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";

export function addMyDayRoutes({ http, records }: FakeServer): void {
  http.setRoute("get", "/follow-ups", () =>
    buildPage(records.listRecords("follow_up"))
  );
}
