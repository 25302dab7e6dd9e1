import type { Records, Schemas } from "@trato/shared/api";
import { buildRequest } from "../../services/api/requests";
import type { Workspace } from "../../services/workspace";

type User = Records["user"];

export function updateProfile(
  workspace: Workspace,
  fields: Partial<Pick<User, keyof User & keyof Schemas["ProfileUpdate"]>>
): void {
  const user = workspace.getUser();
  workspace.outbox.enqueueMutation({
    request: buildRequest("patch", "/me", { body: fields }),
    recordType: "user",
    changes: [{ action: "update", recordType: "user", id: user.id, fields }],
    summary: fields.name ?? user.name,
    onRejection: fields.name ? "keep" : "revert"
  });
}
