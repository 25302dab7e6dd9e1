import type { Records } from "@trato/shared/api";
import type { Workspace } from "../../services/workspace";
import {
  buildCompanyRequest,
  buildContactRequest,
  buildLeadRequest
} from "./profileRequests";

/** Caches the subjects of `records` with their phone numbers, so that the user can call offline. */
export async function cacheSubjects(
  { sync }: Workspace,
  records: Records["card" | "follow_up"][]
): Promise<void> {
  for (const { subject_type: type, subject_id: id } of records) {
    const lead =
      type === "lead"
        ? await sync.prefetchRecord("lead", id, buildLeadRequest(id))
        : undefined;
    // A lead's phone number is on its contact or, without one, on its company.
    const contactId = lead?.contact_id;
    const companyId = lead ? lead.company_id : id;
    if (contactId)
      await sync.prefetchRecord(
        "contact",
        contactId,
        buildContactRequest(contactId)
      );
    if (companyId)
      await sync.prefetchRecord(
        "company",
        companyId,
        buildCompanyRequest(companyId)
      );
  }
}
