import type { Records } from "@trato/shared/api";
import { measureText } from "@trato/shared/messageText";
import {
  resolveVariables,
  type VariableValues
} from "@trato/shared/messageVariables";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  View,
  type TextInput as NativeTextInput,
  type TextInputProps
} from "react-native";
import { IconButton } from "../../../components/ui/IconButton";
import { TextInput } from "../../../components/ui/TextInput";
import type { Draft } from "../../../data/draftRepository";
import { useWorkspace } from "../../../hooks/useWorkspace";
import type { Attachment } from "../../media/attachments";
import { AttachmentSheet } from "../../media/AttachmentSheet";
import { QuickReplySheet } from "../../quickReplies/QuickReplySheet";
import { UnresolvedTokens } from "../../quickReplies/UnresolvedTokens";
import { sendComposedMessages } from "../messageMutations";
import { useDraft } from "../useDraft";
import { AttachmentStrip } from "./AttachmentStrip";
import { ComposerMenuSheet } from "./ComposerMenuSheet";
import { useComposerStyles } from "./composerStyles";
import { LengthNotice } from "./LengthNotice";
import { ReplyPreview } from "./ReplyPreview";
import { SubmitButton } from "./SubmitButton";

const SHORTCUT = /^\/(\S*)$/;
const MAX_SELECTION_COUNT = 10;

type SheetName = "menu" | "quickReplies" | "attachments";

interface Props {
  conversation: Records["conversation"];
  channel: Records["channel"];
  variables: VariableValues;
  attachments: Attachment[];
  onChangeAttachments: (attachments: Attachment[]) => void;
  onOpenTemplates: () => void;
}

export function MessageComposer({
  conversation,
  channel,
  variables,
  attachments,
  onChangeAttachments,
  onOpenTemplates
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useComposerStyles();
  const workspace = useWorkspace();
  const { drafts } = workspace;
  const draft = useDraft(conversation.id, current => current);
  const inputRef = useRef<NativeTextInput>(null);
  // Set only to select a token. Otherwise the input owns its selection.
  const [selection, setSelection] = useState<TextInputProps["selection"]>();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const { limits } = channel;
  const body = draft.text.trim();
  const length = measureText(body, limits.text_length_unit);
  const shortcut = SHORTCUT.exec(draft.text)?.[1];
  const unresolvedTokens = draft.unresolvedTokens.filter(token =>
    body.includes(token)
  );
  const hasContent = body !== "" || attachments.length > 0;
  const isValid =
    length <= limits.max_text_length && unresolvedTokens.length === 0;

  useEffect(() => {
    if (draft.replyTo) inputRef.current?.focus();
  }, [draft.replyTo]);

  function updateDraft(fields: Partial<Draft>): void {
    drafts.updateDraft(conversation.id, fields);
  }

  function changeText(text: string): void {
    setSelection(undefined);
    updateDraft({ text });
    if (shortcut === undefined && SHORTCUT.test(text))
      setOpenSheet("quickReplies");
  }

  /** Focuses the input with `token` selected, so that typing replaces it. */
  function focusInput(token: string | undefined): void {
    inputRef.current?.focus();
    if (token === undefined) return;
    const start = drafts.getDraft(conversation.id).text.indexOf(token);
    setSelection({ start, end: start + token.length });
  }

  function insertQuickReply(quickReply: Records["quick_reply"]): void {
    const resolved = resolveVariables(quickReply.body, variables);
    if (shortcut !== undefined) updateDraft({ text: "" });
    drafts.appendText(
      conversation.id,
      resolved.text,
      resolved.unresolvedTokens
    );
    closeSheet();
    focusInput(resolved.unresolvedTokens[0]);
  }

  function addAttachments(selected: Attachment[]): void {
    const attachedIds = attachments.map(item => item.media.id);
    onChangeAttachments([
      ...attachments,
      ...selected.filter(item => !attachedIds.includes(item.media.id))
    ]);
  }

  function sendDraft(): void {
    sendComposedMessages(workspace, conversation, {
      text: body,
      attachments,
      replyTo: draft.replyTo
    });
    onChangeAttachments([]);
    updateDraft({ text: "", replyTo: null, unresolvedTokens: [] });
  }

  return (
    <View style={styles.composer}>
      <View style={styles.pill}>
        {draft.replyTo && (
          <ReplyPreview
            quote={draft.replyTo}
            contactName={conversation.contact.name}
            isVisibleToCustomer={limits.shows_quotes}
            onCancel={() => updateDraft({ replyTo: null })}
          />
        )}
        <AttachmentStrip
          attachments={attachments}
          onChange={onChangeAttachments}
        />
        <UnresolvedTokens tokens={unresolvedTokens} onPress={focusInput} />
        <LengthNotice length={length} maxLength={limits.max_text_length} />
        <View style={styles.inputRow}>
          <IconButton
            icon="plus"
            label={t("conversation.moreOptions")}
            onPress={() => setOpenSheet("menu")}
          />
          <TextInput
            ref={inputRef}
            multiline
            aria-label={t("conversation.messageField")}
            placeholder={t("conversation.messageField")}
            value={draft.text}
            selection={selection}
            onChangeText={changeText}
            onSelectionChange={() => setSelection(undefined)}
            style={styles.input}
          />
          {draft.text === "" && (
            <IconButton
              icon="zap"
              label={t("quickReplies.title")}
              onPress={() => setOpenSheet("quickReplies")}
            />
          )}
          <IconButton
            icon="paperclip"
            label={t("conversation.attach")}
            onPress={() => setOpenSheet("attachments")}
          />
        </View>
      </View>
      <SubmitButton
        conversationId={conversation.id}
        hasContent={hasContent}
        isValid={isValid}
        onSend={sendDraft}
      />
      {openSheet === "attachments" && (
        <AttachmentSheet
          limits={limits.media}
          maxCount={MAX_SELECTION_COUNT}
          onSelect={addAttachments}
          onClose={closeSheet}
        />
      )}
      {openSheet === "menu" && (
        <ComposerMenuSheet
          hasTemplates={channel.type === "whatsapp"}
          onOpenQuickReplies={() => setOpenSheet("quickReplies")}
          onOpenTemplates={onOpenTemplates}
          onStartNote={() => updateDraft({ isNote: true })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "quickReplies" && (
        <QuickReplySheet
          typedShortcut={shortcut}
          variables={variables}
          onSelect={insertQuickReply}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
