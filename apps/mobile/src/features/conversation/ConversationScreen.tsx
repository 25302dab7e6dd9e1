import type { Records } from "@trato/shared/api";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { StackScreen } from "../../components/StackScreen";
import { FailedWritesBanner } from "../../components/SyncBanners";
import { useReferenceList } from "../../components/useReferenceList";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRecord } from "../../hooks/useRecords";
import type { Reloadable } from "../../hooks/useSyncedList";
import { useSyncedRecord } from "../../hooks/useSyncedRecord";
import type { StackRouteProps } from "../../navigation/routes";
import { buildRequest } from "../../services/api/requests";
import { createThemedStyles } from "../../styles/useTheme";
import { AudioHost } from "../media/AudioHost";
import { TemplateSheet } from "../templates/TemplateSheet";
import { Composer } from "./composer/Composer";
import { ConversationBanner } from "./ConversationBanner";
import { ConversationMenu } from "./ConversationMenu";
import { ConversationTitle } from "./ConversationTitle";
import { Thread } from "./Thread";
import { useReplyRestriction } from "./useReplyRestriction";
import { useVariableValues } from "./useVariableValues";

export function ConversationScreen({
  route
}: StackRouteProps<"Conversation">): ReactElement {
  const { conversationId } = route.params;
  const source = useSyncedRecord(
    "conversation",
    conversationId,
    buildRequest("get", "/conversations/{conversation_id}", {
      path: { conversation_id: conversationId }
    })
  );
  const channel = useRecord("channel", source.record?.channel_id);

  if (!source.record) return <PlaceholderScreen source={source} />;
  if (!channel) return <ChannelLoader />;
  return <Chat conversation={source.record} channel={channel} />;
}

function PlaceholderScreen({ source }: { source: Reloadable }): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("conversation.title")}>
      <FailedWritesBanner />
      <LoadPlaceholder
        source={source}
        emptyIcon="lock"
        emptyText={t("errors.not_found")}
      />
    </StackScreen>
  );
}

/** Channels are cached at sign-in, so this appears only if that request is pending or has failed. */
function ChannelLoader(): ReactElement {
  const source = useReferenceList("channel");
  return <PlaceholderScreen source={source} />;
}

interface ChatProps {
  conversation: Records["conversation"];
  channel: Records["channel"];
}

function Chat({ conversation, channel }: ChatProps): ReactElement {
  const styles = useStyles();
  const now = useCurrentTime();
  const restriction = useReplyRestriction(conversation, channel, now);
  const variables = useVariableValues(conversation.contact);
  const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
  const openTemplates = useCallback(() => setIsChoosingTemplate(true), []);

  return (
    <StackScreen
      title={<ConversationTitle conversation={conversation} now={now} />}
      actions={<ConversationMenu conversation={conversation} />}
    >
      <ConversationBanner conversation={conversation} />
      {/* The padding is the keyboard's overlap with this view, so the bottom inset is not counted
          twice. The view measures itself in its parent: keep it a direct child of the screen. */}
      <KeyboardAvoidingView behavior="padding" style={styles.chat}>
        <Thread
          conversation={conversation}
          restriction={restriction}
          now={now}
          onOpenTemplates={openTemplates}
        />
        <Composer
          conversation={conversation}
          channel={channel}
          restriction={restriction}
          variables={variables}
          onOpenTemplates={openTemplates}
        />
      </KeyboardAvoidingView>
      <AudioHost />
      {isChoosingTemplate && (
        <TemplateSheet
          conversation={conversation}
          channel={channel}
          variables={variables}
          onClose={() => setIsChoosingTemplate(false)}
        />
      )}
    </StackScreen>
  );
}

const useStyles = createThemedStyles(colors => ({
  chat: { flex: 1, backgroundColor: colors.wallpaper }
}));
