import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import type { Records } from "@trato/shared/api";
import { isSameDay } from "date-fns/isSameDay";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LoadPlaceholder } from "../../components/LoadPlaceholder";
import { Text } from "../../components/ui/Text";
import { formatDay } from "../../i18n/dates";
import { MessageBubble } from "./MessageBubble";
import { useThread } from "./useThread";

const CHAT_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2
};

interface Props {
  conversation: Records["conversation"];
  now: Date;
}

export function MessageList({ conversation, now }: Props): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(conversation);
  const messages = useMemo(() => [...thread.items].reverse(), [thread.items]);

  function renderMessage({
    item,
    index
  }: ListRenderItemInfo<Records["message"]>): ReactElement {
    const previous = messages[index - 1];
    const startsDay =
      !previous || !isSameDay(previous.created_at, item.created_at);
    return (
      <>
        {startsDay && (
          <Text
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.day}
          >
            {formatDay(t, item.created_at, now)}
          </Text>
        )}
        <MessageBubble message={item} />
      </>
    );
  }

  if (messages.length === 0) {
    return (
      <View style={styles.placeholder}>
        <LoadPlaceholder
          source={thread}
          emptyIcon="message-circle"
          emptyText={t("conversation.empty")}
        />
      </View>
    );
  }
  return (
    <FlashList
      aria-label={t("conversation.title")}
      data={messages}
      keyExtractor={message => message.id}
      renderItem={renderMessage}
      maintainVisibleContentPosition={CHAT_ANCHORING}
      onStartReached={thread.showMore}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, overflow: "hidden" },
  day: { paddingVertical: 8, textAlign: "center" }
});
