import { useNavigation, useRoute } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { useCallback, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { StackRouteProps } from "../../navigation/routes";
import { MessageList } from "./MessageList";
import { MessageMenuSheet } from "./MessageMenuSheet";
import { ThreadContext, type ThreadScope } from "./threadContext";
import { ThreadPlaceholder } from "./ThreadPlaceholder";
import type { ReplyRestriction } from "./useReplyRestriction";
import { useTargetMessage } from "./useTargetMessage";
import { useThread } from "./useThread";
import { useUnreadRange } from "./useUnreadRange";

type RouteProps = StackRouteProps<"Conversation">;

interface Props {
  conversation: Records["conversation"];
  restriction: ReplyRestriction | null;
  now: Date;
  onOpenTemplates: () => void;
}

export function Thread({
  conversation,
  restriction,
  now,
  onOpenTemplates
}: Props): ReactElement {
  const { drafts } = useWorkspace();
  const navigation = useNavigation<RouteProps["navigation"]>();
  const targetId = useRoute<RouteProps["route"]>().params.messageId;
  const setTargetId = useCallback(
    (messageId?: string) => navigation.setParams({ messageId }),
    [navigation]
  );
  const thread = useThread(conversation, targetId !== undefined);
  const isTargetLoaded = useTargetMessage(thread, targetId, setTargetId);
  const unreadRange = useUnreadRange(conversation, thread.items);
  const [menuMessage, setMenuMessage] = useState<Records["message"]>();
  const { id: contactId, name: contactName } = conversation.contact;
  const channelType = conversation.channel_type;

  const scope = useMemo<ThreadScope>(
    () => ({
      contactId,
      contactName,
      channelType,
      restriction,
      onReply: ({ conversation_id, id, direction, kind, body }) =>
        drafts.updateDraft(conversation_id, {
          replyTo: { id, direction, kind, body },
          isNote: false
        }),
      onOpenMenu: setMenuMessage,
      onShowMessage: setTargetId,
      onOpenTemplates
    }),
    [
      contactId,
      contactName,
      channelType,
      restriction,
      drafts,
      setTargetId,
      onOpenTemplates
    ]
  );

  return (
    <View style={styles.thread}>
      {thread.items.length === 0 ? (
        <ThreadPlaceholder thread={thread} />
      ) : (
        <ThreadContext value={scope}>
          <MessageList
            thread={thread}
            targetId={isTargetLoaded ? targetId : undefined}
            unreadRange={unreadRange}
            now={now}
          />
        </ThreadContext>
      )}
      {menuMessage && (
        <MessageMenuSheet
          message={menuMessage}
          scope={scope}
          onClose={() => setMenuMessage(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ thread: { flex: 1, overflow: "hidden" } });
