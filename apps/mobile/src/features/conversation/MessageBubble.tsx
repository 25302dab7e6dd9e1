import type { Records } from "@trato/shared/api";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../components/ui/Text";
import { formatTime } from "../../i18n/dates";
import { createThemedStyles } from "../../styles/useTheme";
import { FailureActions } from "../outbox/FailureActions";
import { DeliveryTicks } from "./DeliveryTicks";
import { useMessageFailure } from "./useMessageFailure";

export const MessageBubble = memo(function MessageBubble({
  message
}: {
  message: Records["message"];
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const failure = useMessageFailure(message);
  const isOutgoing = message.direction === "out";

  return (
    <View style={[styles.row, isOutgoing && styles.outgoingRow]}>
      <View style={[styles.bubble, isOutgoing && styles.outgoingBubble]}>
        {message.body === null ? (
          <Text color="textSecondary" style={styles.placeholder}>
            {t(`conversation.kinds.${message.kind}`)}
          </Text>
        ) : (
          <Text style={styles.body}>{message.body}</Text>
        )}
        <View style={styles.details}>
          <Text
            variant="micro"
            color={isOutgoing ? "outgoingDetail" : "textTertiary"}
          >
            {formatTime(message.created_at)}
          </Text>
          {isOutgoing && (
            <DeliveryTicks status={failure ? "failed" : message.status} />
          )}
        </View>
      </View>
      {failure && (
        <View style={styles.failure}>
          <FailureActions {...failure} />
        </View>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: {
    alignItems: "flex-start",
    gap: 3,
    paddingHorizontal: 14,
    paddingVertical: 3
  },
  outgoingRow: { alignItems: "flex-end" },
  bubble: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    columnGap: 8,
    maxWidth: "78%",
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 8,
    backgroundColor: colors.surface,
    boxShadow: "0 1px 1px rgba(0, 0, 0, 0.08)"
  },
  outgoingBubble: { backgroundColor: colors.outgoingBubble },
  body: { flexShrink: 1 },
  placeholder: { flexShrink: 1, fontStyle: "italic" },
  details: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    marginLeft: "auto"
  },
  failure: {
    maxWidth: 290,
    padding: 10,
    borderRadius: 8,
    backgroundColor: colors.surface
  }
}));
