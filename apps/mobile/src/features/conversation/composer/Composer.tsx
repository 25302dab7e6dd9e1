import type { Records } from "@trato/shared/api";
import type { VariableValues } from "@trato/shared/messageVariables";
import { useState, type ReactElement } from "react";
import type { Attachment } from "../../media/attachments";
import { useDraft } from "../useDraft";
import type { ReplyRestriction } from "../useReplyRestriction";
import { MessageComposer } from "./MessageComposer";
import { NoteComposer } from "./NoteComposer";
import { RestrictionNotice } from "./RestrictionNotice";

interface Props {
  conversation: Records["conversation"];
  channel: Records["channel"];
  variables: VariableValues;
  restriction: ReplyRestriction | null;
  onOpenTemplates: () => void;
}

export function Composer({ restriction, ...props }: Props): ReactElement {
  const isNote = useDraft(props.conversation.id, draft => draft.isNote);
  // Held here so that writing a note does not drop them.
  const [attachments, setAttachments] = useState<Attachment[]>([]);

  if (isNote) return <NoteComposer conversation={props.conversation} />;
  if (restriction)
    return <RestrictionNotice {...props} restriction={restriction} />;
  return (
    <MessageComposer
      {...props}
      attachments={attachments}
      onChangeAttachments={setAttachments}
    />
  );
}
