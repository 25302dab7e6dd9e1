import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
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
  { id, title }: FollowUp
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("delete", "/follow-ups/{follow_up_id}", {
      path: { follow_up_id: id }
    }),
    recordType: "follow_up",
    changes: [{ action: "delete", recordType: "follow_up", id }],
    summary: title,
    onRejection: "revert"
  });
}
