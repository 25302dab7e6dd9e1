import { useNavigation } from "@react-navigation/native";
import type { Records } from "@trato/shared/api";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChannelAvatar } from "../../components/ChannelIcon";
import { Badge } from "../../components/ui/Badge";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { WindowBadge } from "../../components/WindowBadge";
import { formatTimeOrDay } from "../../i18n/dates";
import { GUTTER } from "../../styles/theme";

interface Props {
  conversation: Records["conversation"];
  now: Date;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    contact,
    unread_count: count,
    last_message_kind: kind
  } = conversation;

  return (
    <Touchable
      feedback="fill"
      style={styles.row}
      onPress={() =>
        navigation.navigate("Conversation", { conversationId: conversation.id })
      }
    >
      <ChannelAvatar
        name={contact.name}
        channelType={conversation.channel_type}
        size={48}
      />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="title" numberOfLines={1} style={styles.fill}>
            {contact.name}
          </Text>
          <Text
            variant={count > 0 ? "notice" : "caption"}
            color={count > 0 ? "accent" : "textTertiary"}
          >
            {formatTimeOrDay(t, conversation.last_message_at, now)}
          </Text>
        </View>
        <View style={styles.line}>
          {conversation.last_message_direction === "out" && (
            <Icon name="reply" size={14} />
          )}
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            style={styles.fill}
          >
            {conversation.snippet || (kind && t(`conversation.kinds.${kind}`))}
          </Text>
          <WindowBadge conversation={conversation} now={now} />
          {count > 0 && (
            <Badge
              tone="accent"
              text={String(count)}
              label={t("inbox.unreadCount", { count })}
            />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  lines: { flex: 1, gap: 3 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  fill: { flex: 1 }
});
