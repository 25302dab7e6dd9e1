import type { Records } from "@trato/shared/api";
import type { FakeServer } from "../fakeServer";
import { buildPage } from "../recordStore";
import { ORG_ID } from "./accounts";

export function buildContact(
  fields: Partial<Records["contact"]> = {}
): Records["contact"] {
  return {
    id: crypto.randomUUID(),
    org_id: ORG_ID,
    name: "Ana Souza",
    phone: "+5511987654321",
    email: null,
    company_id: null,
    tags: [],
    created_at: new Date().toISOString(),
    version: 1,
    ...fields
  };
}

export function addRecordRoutes({ http, records }: FakeServer): void {
  http.setRoute("get", "/contacts", () =>
    buildPage(records.listRecords("contact"))
  );
}
