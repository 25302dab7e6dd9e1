import type { Records } from "@trato/shared/api";
import { useRecords } from "../../hooks/useRecords";
import {
  useSyncedRecord,
  type SyncedRecord
} from "../../hooks/useSyncedRecord";
import { buildRequest } from "../../services/api/requests";
import { useCompany } from "../companies/useCompany";
import { useContact } from "../contacts/useContact";
import { buildSubjectFilter, type Subject } from "./subject";

interface SubjectProfile {
  source: SyncedRecord<Records["lead" | "company"]>;
  /** Also defined when only a card or follow-up of the subject is cached. */
  subject: Subject | undefined;
  lead: Records["lead"] | undefined;
  /** The subject itself, or the lead's company. */
  company: Records["company"] | undefined;
  /** The lead's own contact. */
  contact: Records["contact"] | undefined;
  /** The record that holds the subject's phone and e-mail. */
  phoneSource: SyncedRecord<unknown>;
}

export function useSubjectProfile(
  type: Subject["type"],
  id: string
): SubjectProfile {
  const isLead = type === "lead";
  const leadSource = useSyncedRecord(
    "lead",
    isLead ? id : null,
    buildRequest("get", "/leads/{lead_id}", { path: { lead_id: id } })
  );
  const lead = leadSource.record;
  const companySource = useCompany(isLead ? lead?.company_id : id);
  const contactSource = useContact(lead?.contact_id);
  const source = isLead ? leadSource : companySource;

  function getPhoneSource(): SyncedRecord<unknown> {
    if (lead?.contact_id) return contactSource;
    return lead?.company_id ? companySource : source;
  }

  const fallbackQuery = {
    ...buildSubjectFilter(id),
    limit: source.record ? 0 : 1
  };
  const [card] = useRecords({ recordType: "card", ...fallbackQuery });
  const [followUp] = useRecords({ recordType: "follow_up", ...fallbackQuery });
  const name = source.record?.name ?? (card ?? followUp)?.subject_name;

  return {
    source,
    // `id` can be an alias, which list filters do not accept.
    subject:
      name === undefined
        ? undefined
        : { type, id: source.record?.id ?? id, name },
    lead,
    company: companySource.record,
    contact: contactSource.record,
    phoneSource: getPhoneSource()
  };
}
