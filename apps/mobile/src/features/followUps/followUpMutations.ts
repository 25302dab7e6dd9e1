import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import type { LocalChange } from "../../data/localChanges";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { getSubjectKeys, type Subject } from "../records/subject";

type FollowUp = Records["follow_up"];

export type FollowUpFields = Pick<FollowUp, "title" | "due_at">;

export function createFollowUp(
  workspace: Workspace,
  subject: Subject,
  fields: FollowUpFields
): void {
  const user = workspace.getUser();
  const body = {
    ...fields,
    id: createUuid(),
    ...getSubjectKeys(subject)
  };
  const followUp = {
    ...body,
    org_id: user.org_id,
    subject_name: subject.name,
    owner_id: user.id,
    done_at: null,
    version: 1
  };
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/follow-ups", { body }),
    recordType: "follow_up",
    changes: [
      {
        action: "create",
        recordType: "follow_up",
        id: body.id,
        fields: followUp
      }
    ],
    dependsOn: [subject.id],
    summary: fields.title
  });
}

export function updateFollowUp(
  workspace: Workspace,
  followUp: FollowUp,
  fields: Partial<Pick<FollowUp, "title" | "due_at" | "done_at">>
): void {
  // An undo holds `followUp` from before the completion, which may be acknowledged by now.
  const { id, version } =
    workspace.cache.getRecord("follow_up", followUp.id) ?? followUp;
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/follow-ups/{follow_up_id}", {
      path: { follow_up_id: id },
      body: { ...fields, version }
    }),
    recordType: "follow_up",
    changes: [{ action: "update", recordType: "follow_up", id, fields }],
    summary: fields.title ?? followUp.title,
    onRejection: "revert"
  });
}

export function deleteFollowUp(
  workspace: Workspace,
  { id, title, subject_id, due_at }: FollowUp
): void {
  // A deleted record cannot be queried, so useNextFollowUpTime cannot adjust for this write.
  const cardChanges = workspace.cache
    .listRecords({
      recordType: "card",
      where:
        "payload ->> 'subject_id' = ? AND julianday(payload ->> 'next_follow_up_at') = julianday(?)",
      params: [subject_id, due_at]
    })
    .map((card): LocalChange => ({
      action: "update",
      recordType: "card",
      id: card.id,
      fields: { next_follow_up_at: null }
    }));
  workspace.outbox.enqueueMutation({
    request: buildRequest("delete", "/follow-ups/{follow_up_id}", {
      path: { follow_up_id: id }
    }),
    recordType: "follow_up",
    changes: [
      { action: "delete", recordType: "follow_up", id },
      ...cardChanges
    ],
    summary: title,
    onRejection: "revert"
  });
}
