import type { Records } from "@trato/shared/api";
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
