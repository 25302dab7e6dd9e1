import type { Records } from "@trato/shared/api";
import type { RecordCache } from "../../data/recordCache";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";

// The server's maximum.
const BATCH_SIZE = 100;

type SubjectRecord = Records["card" | "follow_up"];

/** Caches the subjects of `records` with their phone numbers, so that the user can call offline. */
export async function cacheSubjects(
  { cache, sync }: Workspace,
  records: SubjectRecord[]
): Promise<void> {
  const missingIds = records
    .filter(record => !isSubjectCached(cache, record))
    .map(record => record.subject_id);
  for (let index = 0; index < missingIds.length; index += BATCH_SIZE) {
    const ids = missingIds.slice(index, index + BATCH_SIZE);
    await sync.fetchRecords(
      buildRequest("get", "/subjects", { query: { ids } }),
      ({ leads, companies, contacts }) => ({
        lead: leads,
        company: companies,
        contact: contacts
      })
    );
  }
}

/** Events keep a cached record current, so it needs no request. */
function isSubjectCached(
  cache: RecordCache,
  { subject_type: type, subject_id: id }: SubjectRecord
): boolean {
  if (type === "company") return Boolean(cache.getRecord("company", id));
  const lead = cache.getRecord("lead", id);
  return Boolean(
    lead &&
    (!lead.contact_id || cache.getRecord("contact", lead.contact_id)) &&
    (!lead.company_id || cache.getRecord("company", lead.company_id))
  );
}
