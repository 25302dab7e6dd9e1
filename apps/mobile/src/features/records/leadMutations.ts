import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import type { LocalChange } from "../../data/localChanges";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { buildContactLeadsQuery } from "../contacts/contactQueries";
import {
  buildCardDraft,
  buildQueuedCard,
  createCard,
  type CardFields
} from "../pipeline/cardMutations";
import { summarizeFields } from "./formatFields";
import { listRenameChanges, type Subject } from "./subject";

type Lead = Records["lead"];
type LeadFields = Pick<
  Lead,
  "name" | "contact_id" | "company_id" | "source_conversation_id"
>;

export function createLead(
  workspace: Workspace,
  fields: LeadFields,
  cardFields?: CardFields
): Subject {
  const lead: Subject = { type: "lead", id: createUuid(), name: fields.name };
  const card = cardFields && buildQueuedCard(workspace, lead, cardFields);
  enqueueLead(workspace, { ...fields, id: lead.id }, { card });
  // POST /leads creates both but returns only the lead. The card's create is then a replay, whose
  // response caches the card; otherwise it would disappear until its event arrives.
  if (card) createCard(workspace, card);
  return lead;
}

/**
 * Returns the contact's newest cached lead, or queues a new one. If the server has a lead that the
 * cache lacks, it makes the new id an alias of that lead.
 */
export function findOrCreateContactLead(
  workspace: Workspace,
  contact: Records["contact"],
  conversationId: string | null = null
): Subject {
  const [cachedLead] = workspace.cache.listRecords(
    buildContactLeadsQuery(contact.id)
  );
  if (cachedLead)
    return { type: "lead", id: cachedLead.id, name: cachedLead.name };
  const fields = {
    id: createUuid(),
    name: contact.name,
    contact_id: contact.id,
    company_id: contact.company_id,
    source_conversation_id: conversationId
  };
  enqueueLead(workspace, fields, { reusesContactLead: true });
  return { type: "lead", id: fields.id, name: fields.name };
}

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

function enqueueLead(
  workspace: Workspace,
  fields: LeadFields & { id: string },
  {
    card,
    reusesContactLead = false
  }: { card?: Records["card"]; reusesContactLead?: boolean }
): void {
  const lead = {
    ...fields,
    org_id: workspace.getUser().org_id,
    tags: [],
    created_at: workspace.getCurrentTime().toISOString(),
    version: 1
  };
  const changes: LocalChange[] = [
    { action: "create", recordType: "lead", id: lead.id, fields: lead }
  ];
  if (card)
    changes.push({
      action: "create",
      recordType: "card",
      id: card.id,
      fields: card
    });
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/leads", {
      body: {
        ...fields,
        card: card && buildCardDraft(card),
        reuse_contact_lead: reusesContactLead
      }
    }),
    recordType: "lead",
    changes,
    dependsOn: [
      lead.contact_id,
      lead.company_id,
      lead.source_conversation_id
    ].filter(id => id !== null),
    summary: lead.name
  });
}
