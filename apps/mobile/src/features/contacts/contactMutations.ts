import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import type { LocalChange } from "../../data/localChanges";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { summarizeFields } from "../records/formatFields";
import { buildEmptyConversation } from "./buildEmptyConversation";
import { buildConversationsQuery, findContactByPhone } from "./contactQueries";

type Contact = Records["contact"];
export type ContactFields = Pick<
  Contact,
  "name" | "phone" | "email" | "company_id" | "tags"
>;

export function createContact(
  workspace: Workspace,
  fields: Pick<Contact, "name"> & Partial<ContactFields>
): Contact {
  const body = {
    phone: null,
    email: null,
    company_id: null,
    tags: [],
    ...fields,
    id: createUuid()
  };
  const contact = {
    ...body,
    org_id: workspace.getOrganization().id,
    created_at: workspace.getCurrentTime().toISOString(),
    version: 1
  };
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/contacts", { body }),
    recordType: "contact",
    changes: [
      {
        action: "create",
        recordType: "contact",
        id: contact.id,
        fields: contact
      }
    ],
    dependsOn: fields.company_id ? [fields.company_id] : [],
    summary: summarizeFields(contact)
  });
  return contact;
}

export function updateContact(
  workspace: Workspace,
  contact: Contact,
  fields: Partial<ContactFields>
): void {
  const embeddedCopyChanges = workspace.cache
    .listRecords(buildConversationsQuery(contact.id))
    .map(({ id }): LocalChange => ({
      action: "update",
      recordType: "conversation",
      id,
      fields: { contact: { ...contact, ...fields } }
    }));
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/contacts/{contact_id}", {
      path: { contact_id: contact.id },
      body: { ...fields, version: contact.version }
    }),
    recordType: "contact",
    changes: [
      { action: "update", recordType: "contact", id: contact.id, fields },
      ...embeddedCopyChanges
    ],
    dependsOn: fields.company_id ? [fields.company_id] : [],
    summary: summarizeFields({ name: contact.name, ...fields })
  });
  if (fields.phone !== undefined)
    retryRefusedCreate(workspace, contact.id, fields.phone);
}

/** If the server refused to create the contact because of its number, tries again with `phone`. */
function retryRefusedCreate(
  { outbox }: Workspace,
  contactId: string,
  phone: string | null
): void {
  const entry = outbox.entries
    .getState()
    .find(
      ({ errorCode, changes: [change] }) =>
        errorCode === "phone_in_use" &&
        change?.action === "create" &&
        change.id === contactId
    );
  if (!entry) return;
  outbox.updateEntry(entry.id, {
    request: { ...entry.request, body: { ...entry.request.body, phone } }
  });
  outbox.retryEntry(entry.id);
}

/** Creates the contact, unless its phone is known; then only a given e-mail is saved. */
export function upsertContact(
  workspace: Workspace,
  fields: ContactFields
): Contact {
  const contact = findContactByPhone(workspace, fields.phone);
  if (!contact) return createContact(workspace, fields);
  if (fields.email && fields.email !== contact.email)
    updateContact(workspace, contact, { email: fields.email });
  return contact;
}

/** Creates an empty WhatsApp conversation. Its window is closed, so it starts with a template. */
export function startConversation(
  workspace: Workspace,
  contact: Contact,
  channelId: string
): Records["conversation"] {
  const body = { id: createUuid(), channel_id: channelId };
  const conversation = buildEmptyConversation({
    ...body,
    contact,
    assignee_id: workspace.getUser().id,
    last_message_at: workspace.getCurrentTime().toISOString()
  });
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/contacts/{contact_id}/conversations", {
      path: { contact_id: contact.id },
      body
    }),
    recordType: "conversation",
    changes: [
      {
        action: "create",
        recordType: "conversation",
        id: body.id,
        fields: conversation
      }
    ],
    dependsOn: [contact.id],
    summary: contact.name
  });
  return conversation;
}
