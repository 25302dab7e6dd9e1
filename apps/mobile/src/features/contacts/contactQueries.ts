import type { Records } from "@trato/shared/api";
import type { RecordQuery } from "../../data/recordReader";
import type { Workspace } from "../../services/workspace";

/** Selects the contacts with the E.164 `phone`: the server's, then an unsent duplicate. */
function buildPhoneQuery(phone: string | null): RecordQuery<"contact"> {
  return {
    recordType: "contact",
    where: "payload ->> 'phone' = ?",
    params: [phone],
    orderBy: "server_payload IS NULL"
  };
}

/** Selects a contact's conversations, newest first. */
export function buildConversationsQuery(
  contactId: string
): RecordQuery<"conversation"> {
  return {
    recordType: "conversation",
    where: "payload ->> 'contact_id' = ?",
    params: [contactId],
    orderBy: "julianday(payload ->> 'last_message_at') DESC"
  };
}

/** Selects the contact's leads, newest first. */
export function buildContactLeadsQuery(
  contactId: string | null
): RecordQuery<"lead"> {
  return {
    recordType: "lead",
    where: "payload ->> 'contact_id' = ?",
    params: [contactId],
    orderBy: "julianday(payload ->> 'created_at') DESC"
  };
}

/** Also finds a contact that is cached only as part of a conversation. */
export function findContactByPhone(
  { cache }: Workspace,
  phone: string | null
): Records["contact"] | undefined {
  return (
    cache.listRecords(buildPhoneQuery(phone))[0] ??
    cache.listRecords({
      recordType: "conversation",
      where: "payload ->> '$.contact.phone' = ?",
      params: [phone]
    })[0]?.contact
  );
}
