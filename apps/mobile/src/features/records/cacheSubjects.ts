import type { Records, RecordType } from "@trato/shared/api";
import type { ApiRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import {
  buildCompanyRequest,
  buildContactRequest,
  buildLeadRequest
} from "./profileRequests";
import type { Subject } from "./subject";

/** Caches `subjects` with their phone numbers, so that the user can call them offline. */
export async function cacheSubjects(
  workspace: Workspace,
  subjects: Subject[]
): Promise<void> {
  // One request at a time leaves a slow connection to the screen's own requests.
  for (const subject of subjects) await cacheSubject(workspace, subject);
}

/** A lead's phone number is on its contact or, without one, on its company. */
async function cacheSubject(
  workspace: Workspace,
  { type, id }: Subject
): Promise<void> {
  const lead =
    type === "lead"
      ? await getOrFetchRecord(workspace, "lead", id, buildLeadRequest)
      : undefined;
  const companyId = lead ? lead.company_id : id;
  if (lead?.contact_id)
    await getOrFetchRecord(
      workspace,
      "contact",
      lead.contact_id,
      buildContactRequest
    );
  if (companyId)
    await getOrFetchRecord(
      workspace,
      "company",
      companyId,
      buildCompanyRequest
    );
}

/** Events keep a cached record current, so it needs no request. */
async function getOrFetchRecord<Type extends RecordType>(
  { cache, sync }: Workspace,
  recordType: Type,
  id: string,
  buildRecordRequest: (id: string) => ApiRequest<Records[Type]>
): Promise<Records[Type]> {
  return (
    cache.getRecord(recordType, id) ??
    sync.fetchRecords(buildRecordRequest(id), record => ({
      [recordType]: [record]
    }))
  );
}
