import { getWindowStatus } from "@trato/shared/serviceWindow";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { StackScreen } from "../../components/StackScreen";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useSyncedRecord } from "../../hooks/useSyncedRecord";
import type { StackRouteProps } from "../../navigation/routes";
import { buildRequest } from "../../services/api/requests";
import { createThemedStyles } from "../../styles/useTheme";
import { AssignToMeButton } from "./AssignToMeButton";
import { Composer } from "./Composer";
import { ConversationTitle } from "./ConversationTitle";
import { MessageList } from "./MessageList";

export function ConversationScreen({
  route
}: StackRouteProps<"Conversation">): ReactElement {
  const { conversationId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useCurrentTime();
  const source = useSyncedRecord(
    "conversation",
    conversationId,
    buildRequest("get", "/conversations/{conversation_id}", {
      path: { conversation_id: conversationId }
    })
  );
  const conversation = source.record;

  if (!conversation) {
    return (
      <StackScreen title={t("conversation.title")}>
        <LoadPlaceholder
          source={source}
          emptyIcon="lock"
          emptyText={t("errors.not_found")}
        />
      </StackScreen>
    );
  }
  const isWindowClosed =
    conversation.channel_type === "whatsapp" &&
    getWindowStatus(conversation.last_inbound_at, now).state === "closed";
  return (
    <StackScreen
      title={<ConversationTitle conversation={conversation} now={now} />}
      actions={<AssignToMeButton conversation={conversation} />}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.chat}>
        <MessageList conversation={conversation} now={now} />
        <Composer
          conversationId={conversationId}
          isWindowClosed={isWindowClosed}
        />
      </KeyboardAvoidingView>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  chat: { flex: 1, backgroundColor: colors.wallpaper }
}));
