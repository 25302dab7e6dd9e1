import type { Records } from "@trato/shared/api";
import { isSameMinute } from "date-fns/isSameMinute";
import { useState, type ReactElement } from "react";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { Subject } from "../records/subject";
import { FollowUpFormSheet } from "./FollowUpFormSheet";
import {
  createFollowUp,
  updateFollowUp,
  type FollowUpFields
} from "./followUpMutations";

interface Props {
  subject: Subject;
  /** The follow-up to edit. Without it, the sheet creates one. */
  followUp?: Records["follow_up"];
  onClose: () => void;
}

export function FollowUpSheet({
  subject,
  followUp,
  onClose
}: Props): ReactElement {
  const workspace = useWorkspace();
  const [original] = useState(followUp);

  // An edit sends only the changed fields, so it keeps a colleague's change to the others.
  function saveFollowUp(fields: FollowUpFields): void {
    if (!original) return createFollowUp(workspace, subject, fields);
    const changes = {
      ...(fields.title !== original.title && { title: fields.title }),
      ...(!isSameMinute(fields.due_at, original.due_at) && {
        due_at: fields.due_at
      })
    };
    if (Object.keys(changes).length > 0)
      updateFollowUp(workspace, original, changes);
  }

  return (
    <FollowUpFormSheet
      followUp={original}
      onSave={saveFollowUp}
      onClose={onClose}
    />
  );
}
