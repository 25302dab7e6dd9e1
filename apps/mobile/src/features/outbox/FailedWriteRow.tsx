import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui/Text";
import { useRecord } from "../../hooks/useRecords";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { OutboxEntry } from "../../services/outbox/entries";
import { GUTTER } from "../../styles/theme";
import { useCopyMessage } from "../conversation/useCopyMessage";
import { FailureActions, type RecoveryAction } from "./FailureActions";

export function FailedWriteRow({
  entry
}: {
  entry: OutboxEntry & { errorCode: string };
}): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const message = getCreatedMessage(entry);
  const recoveryAction = useRecoveryAction(message);

  return (
    <View style={styles.row}>
      {message && (
        <Text variant="title" numberOfLines={2}>
          {t(
            message.kind === "note" ? "outbox.noteAbout" : "outbox.messageTo",
            { name: entry.summary }
          )}
        </Text>
      )}
      {/* The recovery action gives access to a message's whole text. */}
      <Text selectable={!message} numberOfLines={message ? 4 : undefined}>
        {message ? (message.body ?? message.media_file_name) : entry.summary}
      </Text>
      <FailureActions
        errorCode={entry.errorCode}
        recoveryAction={recoveryAction}
        onRetry={() => outbox.retryEntry(entry.id)}
        onDiscard={() => outbox.discardEntry(entry.id)}
      />
    </View>
  );
}

function getCreatedMessage({
  changes: [change]
}: OutboxEntry): Records["message"] | undefined {
  return change?.recordType === "message" && change.action === "create"
    ? change.fields
    : undefined;
}

/** Opens the conversation of `message`, or copies its text if the user no longer sees it. */
function useRecoveryAction(
  message: Records["message"] | undefined
): RecoveryAction | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyMessage = useCopyMessage();
  const conversation = useRecord("conversation", message?.conversation_id);
  if (!message) return undefined;

  const { id: messageId, body } = message;
  if (conversation) {
    return {
      label: t("outbox.openConversation"),
      onPress: () =>
        navigation.navigate("Conversation", {
          conversationId: conversation.id,
          messageId
        })
    };
  }
  if (body === null) return undefined;
  return { label: t("conversation.copy"), onPress: () => copyMessage(body) };
}

const styles = StyleSheet.create({ row: { gap: 4, padding: GUTTER } });
