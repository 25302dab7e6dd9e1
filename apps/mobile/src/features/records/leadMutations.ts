import type { Records } from "@trato/shared/api";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { summarizeFields } from "./formatFields";
import { listRenameChanges } from "./subject";

type Lead = Records["lead"];

export function updateLead(
  workspace: Workspace,
  lead: Lead,
  fields: Partial<Pick<Lead, "name" | "tags" | "contact_id" | "company_id">>
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/leads/{lead_id}", {
      path: { lead_id: lead.id },
      body: { ...fields, version: lead.version }
    }),
    recordType: "lead",
    changes: [
      { action: "update", recordType: "lead", id: lead.id, fields },
      ...listRenameChanges(workspace, lead.id, fields.name)
    ],
    dependsOn: [fields.contact_id, fields.company_id].flatMap(id => id ?? []),
    summary: summarizeFields({ name: lead.name, ...fields })
  });
}
