import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";

export function addPipelineRoutes({ http, records }: FakeServer): void {
  http.setRoute("get", "/pipelines", () =>
    buildPage(records.listRecords("pipeline"))
  );
  http.setRoute("get", "/cards", () => buildPage(records.listRecords("card")));
}
