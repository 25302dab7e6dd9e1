import { createContact } from "../../src/features/contacts/contactMutations";
import {
  createFollowUp,
  updateFollowUp
} from "../../src/features/followUps/followUpMutations";
import {
  buildQueuedCard,
  createCard,
  moveCard,
  updateCard
} from "../../src/features/pipeline/cardMutations";
import {
  createLead,
  updateLead
} from "../../src/features/records/leadMutations";
import {
  createNote,
  deleteNote
} from "../../src/features/records/noteMutations";
import { Random } from "./random";

const DUE_AT = new Date(Date.now() + 86_400_000).toISOString();
const NO_LEAD_LINKS = {
  contact_id: null,
  company_id: null,
  source_conversation_id: null
};

/** Creates, edits and deletes CRM records. Every client edits the same ones, so some conflict. */
export class CrmWorkload {
  random = new Random("crm");
  writeCount = 0;

  constructor(pipeline) {
    this.pipeline = pipeline;
  }

  /** Queues exactly one write. */
  writeRecord(client) {
    const { workspace } = client;
    const number = ++this.writeCount;
    const name = `Registro ${number}`;
    const [lead, card, followUp, note] = [
      "lead",
      "card",
      "follow_up",
      "note"
    ].map(type => this.random.pickItem(client.listCachedRecords(type)));
    const subject = lead && { type: "lead", id: lead.id, name: lead.name };
    const stage = this.random.pickItem(
      this.pipeline.stages.filter(({ id }) => id !== card?.stage_id)
    );
    const cardFields = { pipeline_id: this.pipeline.id, stage_id: stage.id };
    const followUpFields = { title: name, due_at: DUE_AT };
    const addCard = () =>
      createCard(workspace, buildQueuedCard(workspace, subject, cardFields));
    const possibleWrites = [
      () => createContact(workspace, { name }),
      () => createLead(workspace, { name, ...NO_LEAD_LINKS }),
      lead && addCard,
      lead && (() => updateLead(workspace, lead, { name })),
      lead && (() => createNote(workspace, subject, name)),
      lead && (() => createFollowUp(workspace, subject, followUpFields)),
      card && (() => moveCard(workspace, card, stage.id)),
      card && (() => updateCard(workspace, card, { value_cents: number })),
      followUp && (() => updateFollowUp(workspace, followUp, { title: name })),
      note && (() => deleteNote(workspace, note))
    ];
    this.random.pickItem(possibleWrites.filter(Boolean))();
  }
}
