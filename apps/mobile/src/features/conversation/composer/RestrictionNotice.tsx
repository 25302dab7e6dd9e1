import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/ui/Button";
import { IconButton } from "../../../components/ui/IconButton";
import { Text } from "../../../components/ui/Text";
import { useRecords } from "../../../hooks/useRecords";
import { useCurrentUser, useWorkspace } from "../../../hooks/useWorkspace";
import { GUTTER } from "../../../styles/theme";
import { createThemedStyles } from "../../../styles/useTheme";
import { useMessageFailure } from "../bubble/useMessageFailure";
import type { ReplyRestriction } from "../useReplyRestriction";

const HOURS_PER_DAY = 24;

interface Props {
  conversation: Records["conversation"];
  channel: Records["channel"];
  restriction: ReplyRestriction;
  onOpenTemplates: () => void;
}

/** Replaces the text field while the channel refuses free-form messages. */
export function RestrictionNotice({
  conversation,
  channel,
  restriction,
  onOpenTemplates
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drafts } = useWorkspace();
  const { role } = useCurrentUser();
  const sentTemplate = useUnansweredTemplate(conversation);
  const startNote = (): void =>
    drafts.updateDraft(conversation.id, { isNote: true });

  function describeRestriction(): string {
    if (restriction === "planRequired")
      return t("errors.plan_feature_required");
    if (restriction === "disconnected") {
      return t(`conversation.disconnected.${role}`, {
        channel: channel.display_name
      });
    }
    if (restriction === "deadlinePassed") {
      return t("conversation.window.deadline", {
        channel: t(`inbox.channelTypes.${channel.type}`),
        count: (channel.limits.reply_window_hours ?? 0) / HOURS_PER_DAY
      });
    }
    if (sentTemplate?.status === "queued")
      return t("conversation.window.templateQueued");
    if (sentTemplate) return t("conversation.window.awaitingReply");
    if (conversation.last_inbound_at === null)
      return t("conversation.window.neverOpened");
    return t("conversation.window.closedNotice");
  }

  return (
    <View style={styles.notice}>
      <Text variant="detail" color="textSecondary" style={styles.text}>
        {describeRestriction()}
      </Text>
      {restriction === "templateRequired" ? (
        <View style={styles.actions}>
          <View style={styles.mainAction}>
            <Button
              isCompact
              variant={sentTemplate ? "secondary" : "primary"}
              label={t("templates.send")}
              onPress={onOpenTemplates}
            />
          </View>
          <IconButton
            variant="outlined"
            icon="sticky-note"
            label={t("conversation.note.start")}
            onPress={startNote}
          />
        </View>
      ) : (
        <Button
          isCompact
          variant="neutral"
          label={t("conversation.note.start")}
          onPress={startNote}
        />
      )}
    </View>
  );
}

/** Returns the last template after the customer's last message, unless it failed. */
function useUnansweredTemplate(
  conversation: Records["conversation"]
): Records["message"] | undefined {
  const [template] = useRecords({
    recordType: "message",
    where: `payload ->> 'conversation_id' = ? AND payload ->> 'kind' = 'template'
      AND julianday(payload ->> 'created_at') > COALESCE(julianday(?), 0)`,
    params: [conversation.id, conversation.last_inbound_at],
    orderBy: "julianday(payload ->> 'created_at') DESC",
    limit: 1
  });
  return useMessageFailure(template) ? undefined : template;
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    marginTop: 6,
    backgroundColor: colors.background
  },
  text: { textAlign: "center" },
  actions: { flexDirection: "row", gap: 8 },
  mainAction: { flex: 1 }
}));
