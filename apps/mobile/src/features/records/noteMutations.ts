import type { Records } from "@trato/shared/api";
import { v4 as createUuid } from "uuid";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";
import { getSubjectKeys, type Subject } from "./subject";

type Note = Records["note"];

// Each write also changes the note's History entry, an activity with the same id.

export function createNote(
  workspace: Workspace,
  subject: Subject,
  body: string
): void {
  const id = createUuid();
  const createdAt = workspace.getCurrentTime().toISOString();
  const keys = { id, ...getSubjectKeys(subject) };
  const recordKeys = { ...keys, org_id: workspace.getOrganization().id };
  const payload = { author_id: workspace.getUser().id, body };
  workspace.outbox.enqueueMutation({
    request: buildRequest("post", "/notes", {
      body: { ...keys, body, created_at: createdAt }
    }),
    recordType: "note",
    changes: [
      {
        action: "create",
        recordType: "note",
        id,
        fields: {
          ...recordKeys,
          ...payload,
          created_at: createdAt,
          updated_at: createdAt,
          version: 1
        }
      },
      {
        action: "create",
        recordType: "activity",
        id,
        fields: {
          ...recordKeys,
          kind: "note",
          payload,
          at: createdAt,
          sequence: 0
        }
      }
    ],
    dependsOn: [subject.id],
    summary: body
  });
}

export function updateNote(
  workspace: Workspace,
  { id, version, author_id }: Note,
  body: string
): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/notes/{note_id}", {
      path: { note_id: id },
      body: { body, version }
    }),
    recordType: "note",
    changes: [
      { action: "update", recordType: "note", id, fields: { body } },
      {
        action: "update",
        recordType: "activity",
        id,
        fields: { payload: { author_id, body } }
      }
    ],
    summary: body
  });
}

export function deleteNote(workspace: Workspace, { id, body }: Note): void {
  workspace.outbox.enqueueMutation({
    request: buildRequest("delete", "/notes/{note_id}", {
      path: { note_id: id }
    }),
    recordType: "note",
    changes: [
      { action: "delete", recordType: "note", id },
      { action: "delete", recordType: "activity", id }
    ],
    summary: body,
    onRejection: "revert"
  });
}
