import type { Records } from "@trato/shared/api";
import { isSameMinute } from "date-fns/isSameMinute";
import type { ReactElement } from "react";
import { useWorkspace } from "../../hooks/useWorkspace";
import { FollowUpFormSheet } from "./FollowUpFormSheet";
import { updateFollowUp, type FollowUpFields } from "./followUpMutations";

interface Props {
  /** The record as it was when the sheet opened. */
  followUp: Records["follow_up"];
  onClose: () => void;
}

/** Sends only the changed fields, so it keeps a colleague's change to the others. */
export function FollowUpEditSheet({ followUp, onClose }: Props): ReactElement {
  const workspace = useWorkspace();

  function saveChanges({ title, due_at }: FollowUpFields): void {
    const changes = {
      ...(title !== followUp.title && { title }),
      ...(!isSameMinute(due_at, followUp.due_at) && { due_at })
    };
    if (Object.keys(changes).length > 0)
      updateFollowUp(workspace, followUp, changes);
  }

  return (
    <FollowUpFormSheet
      followUp={followUp}
      onSave={saveChanges}
      onClose={onClose}
    />
  );
}
