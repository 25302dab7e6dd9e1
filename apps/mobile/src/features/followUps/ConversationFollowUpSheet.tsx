import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useWorkspace } from "../../hooks/useWorkspace";
import { findOrCreateContactLead } from "../records/leadMutations";
import { FollowUpFormSheet } from "./FollowUpFormSheet";
import { createFollowUp, type FollowUpFields } from "./followUpMutations";

interface Props {
  conversation: Records["conversation"];
  onClose: () => void;
}

/** Adds a follow-up to the lead of the conversation's contact, creating the lead if needed. */
export function ConversationFollowUpSheet({
  conversation,
  onClose
}: Props): ReactElement {
  const workspace = useWorkspace();

  function saveFollowUp(fields: FollowUpFields): void {
    const lead = findOrCreateContactLead(
      workspace,
      conversation.contact,
      conversation.id
    );
    createFollowUp(workspace, lead, fields);
  }

  return <FollowUpFormSheet onSave={saveFollowUp} onClose={onClose} />;
}
