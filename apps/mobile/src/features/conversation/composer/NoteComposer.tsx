import type { Records } from "@trato/shared/api";
import { measureText } from "@trato/shared/messageText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/ui/IconButton";
import { Text } from "../../../components/ui/Text";
import { TextInput } from "../../../components/ui/TextInput";
import { useWorkspace } from "../../../hooks/useWorkspace";
import { useBubbleStyles } from "../bubble/bubbleStyles";
import { sendMessage } from "../messageMutations";
import { useDraft } from "../useDraft";
import { useComposerStyles } from "./composerStyles";
import { LengthNotice } from "./LengthNotice";

const MAX_NOTE_LENGTH = 4096;

export function NoteComposer({
  conversation
}: {
  conversation: Records["conversation"];
}): ReactElement {
  const { t } = useTranslation();
  const composerStyles = useComposerStyles();
  const bubbleStyles = useBubbleStyles();
  const workspace = useWorkspace();
  const { drafts } = workspace;
  const noteText = useDraft(conversation.id, draft => draft.noteText);
  const body = noteText.trim();
  const length = measureText(body, "characters");

  function saveNote(): void {
    sendMessage(workspace, conversation, { body, isNote: true });
    drafts.updateDraft(conversation.id, { noteText: "", isNote: false });
  }

  return (
    <View style={composerStyles.composer}>
      <View style={[composerStyles.pill, bubbleStyles.note]}>
        <Text variant="label" color="warning" style={styles.notice}>
          {t("conversation.note.notice")}
        </Text>
        <LengthNotice length={length} maxLength={MAX_NOTE_LENGTH} />
        <View style={[composerStyles.inputRow, styles.inputRow]}>
          <TextInput
            multiline
            autoFocus
            aria-label={t("conversation.kinds.note")}
            placeholder={t("conversation.kinds.note")}
            value={noteText}
            onChangeText={text =>
              drafts.updateDraft(conversation.id, { noteText: text })
            }
            style={composerStyles.input}
          />
          <IconButton
            icon="x"
            label={t("conversation.note.exit")}
            onPress={() =>
              drafts.updateDraft(conversation.id, { isNote: false })
            }
          />
        </View>
      </View>
      <IconButton
        variant="filled"
        icon="check"
        label={t("conversation.note.save")}
        isDisabled={length === 0 || length > MAX_NOTE_LENGTH}
        onPress={saveNote}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: 10, paddingHorizontal: 14 },
  inputRow: { paddingLeft: 14 }
});
