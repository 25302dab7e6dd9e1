import type { Records } from "@trato/shared/api";
import { buildRequest, type ApiRequest } from "../../services/api/requests";

export function buildLeadRequest(id: string): ApiRequest<Records["lead"]> {
  return buildRequest("get", "/leads/{lead_id}", { path: { lead_id: id } });
}

export function buildCompanyRequest(
  id: string
): ApiRequest<Records["company"]> {
  return buildRequest("get", "/companies/{company_id}", {
    path: { company_id: id }
  });
}

export function buildContactRequest(
  id: string
): ApiRequest<Records["contact"]> {
  return buildRequest("get", "/contacts/{contact_id}", {
    path: { contact_id: id }
  });
}
