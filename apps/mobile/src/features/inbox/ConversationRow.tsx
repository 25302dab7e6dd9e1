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
import { useCurrentUser } from "../../hooks/useWorkspace";
import { formatTimeOrDay } from "../../i18n/dates";
import { GUTTER, MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import {
  buildAccessibilityProps,
  type RowAction
} from "../conversation/rowActions";
import { STATUS_ICONS } from "../conversation/useConversationActions";
import { AssigneeName } from "./AssigneeName";
import { ConversationSnippet } from "./ConversationSnippet";
import { WaitTime } from "./WaitTime";

interface Props {
  conversation: Records["conversation"];
  now: Date;
  /** Shows how long the customer has waited instead of the last message's time. */
  showsWait?: boolean;
  /** A swiped row ignores the press that ends its drag. */
  isSwiped?: boolean;
  /** Offered to screen readers. */
  actions?: RowAction[];
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
  showsWait,
  isSwiped,
  actions = []
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useCurrentUser().role === "manager";
  const { id, contact, status, unread_count: count } = conversation;

  function openConversation(): void {
    if (!isSwiped) navigation.navigate("Conversation", { conversationId: id });
  }

  return (
    <Touchable
      feedback="fill"
      style={styles.row}
      onPress={openConversation}
      {...buildAccessibilityProps(actions)}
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
          {isManager && <AssigneeName assigneeId={conversation.assignee_id} />}
          {status !== "open" && (
            <View role="img" aria-label={t(`conversation.banner.${status}`)}>
              <Icon name={STATUS_ICONS[status]} size={14} />
            </View>
          )}
          {showsWait && conversation.unanswered_since ? (
            <WaitTime since={conversation.unanswered_since} now={now} />
          ) : (
            <Text
              variant={count > 0 ? "notice" : "caption"}
              color={count > 0 ? "accent" : "textTertiary"}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatTimeOrDay(t, conversation.last_message_at, now)}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <ConversationSnippet conversation={conversation} />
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
