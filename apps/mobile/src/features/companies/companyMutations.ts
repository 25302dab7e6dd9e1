import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { summarizeFields } from "../records/formatFields";
import { listRenameChanges } from "../records/subject";

type Company = Records["company"];
type CompanyFields = Pick<
  Company,
  "name" | "tax_id" | "phone" | "email" | "tags"
>;

export function createCompany(
  workspace: Workspace,
  fields: CompanyFields
): Company {
  const body = { ...fields, id: createUuid() };
  const company = {
    ...body,
    org_id: workspace.getOrganization().id,
    created_at: workspace.getCurrentTime().toISOString(),
    version: 1
  };
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/companies", { body }),
    recordType: "company",
    changes: [
      {
        action: "create",
        recordType: "company",
        id: company.id,
        fields: company
      }
    ],
    summary: summarizeFields(company)
  });
  return company;
}

export function updateCompany(
  workspace: Workspace,
  company: Company,
  fields: Partial<CompanyFields>
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/companies/{company_id}", {
      path: { company_id: company.id },
      body: { ...fields, version: company.version }
    }),
    recordType: "company",
    changes: [
      { action: "update", recordType: "company", id: company.id, fields },
      ...listRenameChanges(workspace, company.id, fields.name)
    ],
    summary: summarizeFields({ name: company.name, ...fields })
  });
}
