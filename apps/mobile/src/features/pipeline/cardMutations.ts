import type { Records, Schemas } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { getSubjectKeys, type Subject } from "../records/subject";

type Card = Records["card"];

export type CardFields = Pick<Card, "pipeline_id" | "stage_id"> &
  Partial<Pick<Card, "value_cents" | "owner_id">>;

export function buildQueuedCard(
  workspace: Workspace,
  subject: Subject,
  fields: CardFields
): Card {
  const user = workspace.getUser();
  const createdAt = workspace.getCurrentTime().toISOString();
  return {
    id: createUuid(),
    org_id: user.org_id,
    ...getSubjectKeys(subject),
    subject_name: subject.name,
    value_cents: 0,
    owner_id: user.id,
    stage_entered_at: createdAt,
    lost_reason: null,
    next_follow_up_at: null,
    created_at: createdAt,
    version: 1,
    ...fields
  };
}

export function buildCardDraft(card: Card): Schemas["CardDraft"] {
  const { id, pipeline_id, stage_id, value_cents, owner_id, created_at } = card;
  return { id, pipeline_id, stage_id, value_cents, owner_id, created_at };
}

export function createCard(workspace: Workspace, card: Card): void {
  const { subject_type, subject_id } = card;
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/cards", {
      body: { ...buildCardDraft(card), subject_type, subject_id }
    }),
    recordType: "card",
    changes: [
      { action: "create", recordType: "card", id: card.id, fields: card }
    ],
    dependsOn: [subject_id],
    summary: card.subject_name,
    onRejection: "revert"
  });
}

export function moveCard(
  workspace: Workspace,
  card: Card,
  stageId: string,
  lostReason: string | null = null
): void {
  const movedAt = workspace.getCurrentTime().toISOString();
  const fields = { stage_id: stageId, lost_reason: lostReason };
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/cards/{card_id}/move", {
      path: { card_id: card.id },
      body: {
        ...fields,
        moved_at: movedAt,
        version: getVersion(workspace, card)
      }
    }),
    recordType: "card",
    changes: [
      {
        action: "update",
        recordType: "card",
        id: card.id,
        fields: { ...fields, stage_entered_at: movedAt }
      }
    ],
    summary: card.subject_name,
    onRejection: "revert"
  });
}

export function updateCard(
  workspace: Workspace,
  card: Card,
  fields: Partial<Pick<Card, "value_cents" | "owner_id">>
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/cards/{card_id}", {
      path: { card_id: card.id },
      body: { ...fields, version: getVersion(workspace, card) }
    }),
    recordType: "card",
    changes: [{ action: "update", recordType: "card", id: card.id, fields }],
    summary: card.subject_name,
    onRejection: "revert"
  });
}

export function deleteCard(workspace: Workspace, card: Card): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("delete", "/cards/{card_id}", {
      path: { card_id: card.id }
    }),
    recordType: "card",
    changes: [{ action: "delete", recordType: "card", id: card.id }],
    summary: card.subject_name,
    onRejection: "revert"
  });
}

/** Reads the cache: an earlier write can be acknowledged while a sheet or a dialog holds `card`. */
function getVersion(workspace: Workspace, card: Card): number {
  return (workspace.cache.getRecord("card", card.id) ?? card).version;
}
