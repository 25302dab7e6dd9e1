import type { Records } from "@trato/shared/api";
import type { VariableValues } from "@trato/shared/messageVariables";
import type { ReactElement } from "react";
import { useDraft } from "../useDraft";
import type { ReplyRestriction } from "../useReplyRestriction";
import { MessageComposer } from "./MessageComposer";
import { NoteComposer } from "./NoteComposer";
import { RestrictionNotice } from "./RestrictionNotice";
import { useAttachments } from "./useAttachments";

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
  const [attachments, setAttachments] = useAttachments();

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
