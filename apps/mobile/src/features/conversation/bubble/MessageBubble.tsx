import type { Records } from "@trato/shared/api";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text } from "../../../components/ui/Text";
import { useServices } from "../../../hooks/useServices";
import { formatTime } from "../../../i18n/dates";
import { createThemedStyles } from "../../../styles/useTheme";
import { TemplateButtons } from "../../templates/TemplateContent";
import { buildAccessibilityProps } from "../rowActions";
import { useThreadScope } from "../threadContext";
import { useMessageActions } from "../useMessageActions";
import { getDetailColor, THREAD_GUTTER, useBubbleStyles } from "./bubbleStyles";
import { DeliveryTicks } from "./DeliveryTicks";
import { MessageContent } from "./MessageContent";
import { MessageFailureCard } from "./MessageFailureCard";
import { MessageLabels } from "./MessageLabels";
import { SwipeToReply } from "./SwipeToReply";
import { useMessageFailure } from "./useMessageFailure";

interface Props {
  message: Records["message"];
  /** True for the first of consecutive messages from one sender. */
  startsGroup: boolean;
  isHighlighted: boolean;
}

export const MessageBubble = memo(function MessageBubble({
  message,
  startsGroup,
  isHighlighted
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bubbleStyles = useBubbleStyles();
  const { haptics } = useServices().platform;
  const scope = useThreadScope();
  const actions = useMessageActions(message, scope);
  const failure = useMessageFailure(message);
  const isOutgoing = message.direction === "out";
  const isNote = message.kind === "note";
  const time = formatTime(message.created_at);
  const reactions = [message.customer_reaction, message.business_reaction].join(
    ""
  );

  function openMenu(): void {
    if (actions.length === 0) return;
    haptics.triggerImpact("heavy");
    scope.onOpenMenu(message);
  }

  return (
    <SwipeToReply
      onReply={actions.find(action => action.name === "reply")?.onPress}
    >
      <Pressable
        // An accessible row would hide its links and media controls from screen readers.
        accessible={false}
        aria-label={isHighlighted ? t("conversation.highlighted") : undefined}
        onLongPress={openMenu}
        style={[
          styles.row,
          isOutgoing && styles.outgoingRow,
          startsGroup && styles.groupStart,
          isHighlighted && styles.highlighted
        ]}
      >
        <View
          style={[
            bubbleStyles.bubble,
            isOutgoing && bubbleStyles.outgoing,
            isNote && bubbleStyles.note
          ]}
        >
          <MessageLabels message={message} startsGroup={startsGroup} />
          <MessageContent message={message} onLongPress={openMenu}>
            <View
              accessible
              {...buildAccessibilityProps(actions)}
              style={styles.timestamp}
            >
              <Text variant="micro" color={getDetailColor(message)}>
                {message.edited_at ? t("conversation.edited", { time }) : time}
              </Text>
              {isOutgoing && (!isNote || message.status === "queued") && (
                <DeliveryTicks status={failure ? "failed" : message.status} />
              )}
            </View>
          </MessageContent>
          {message.details?.template && (
            <TemplateButtons labels={message.details.template.buttons} />
          )}
        </View>
        {reactions !== "" && (
          <Text
            aria-label={t("conversation.reaction", { emoji: reactions })}
            style={styles.reactions}
          >
            {reactions}
          </Text>
        )}
        {failure && <MessageFailureCard failure={failure} />}
      </Pressable>
    </SwipeToReply>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: "flex-start",
    paddingHorizontal: THREAD_GUTTER,
    paddingVertical: 2
  },
  outgoingRow: { alignItems: "flex-end" },
  groupStart: { marginTop: 5 },
  highlighted: { backgroundColor: colors.successTint },
  timestamp: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    marginLeft: "auto"
  },
  reactions: {
    overflow: "hidden",
    marginTop: -5,
    marginHorizontal: 8,
    paddingHorizontal: 6,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.wallpaper,
    backgroundColor: colors.surface
  }
}));
