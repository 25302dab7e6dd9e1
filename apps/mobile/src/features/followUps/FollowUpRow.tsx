import type { Records } from "@trato/shared/api";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { Icon } from "../../components/ui/Icon";
import { IconButton } from "../../components/ui/IconButton";
import { Text } from "../../components/ui/Text";
import { useToast } from "../../components/ui/ToastProvider";
import { Touchable } from "../../components/ui/Touchable";
import { useServices } from "../../hooks/useServices";
import { useCurrentUser, useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../i18n/dates";
import { OwnerAvatar } from "../pipeline/OwnerAvatar";
import { joinDetails } from "../records/formatFields";
import { getSubject } from "../records/subject";
import { useOpenProfile } from "../records/useOpenProfile";
import { FollowUpActionsSheet } from "./FollowUpActionsSheet";
import { FollowUpEditSheet } from "./FollowUpEditSheet";
import { updateFollowUp } from "./followUpMutations";
import { isOverdue } from "./isOverdue";

const CHECKBOX_WIDTH = 56;

interface Props {
  followUp: Records["follow_up"];
  now: Date;
  /** True outside the subject's own record: the row names the subject, and a tap opens it. */
  hasSubjectLink?: boolean;
}

export const FollowUpRow = memo(function FollowUpRow({
  followUp,
  now,
  hasSubjectLink = false
}: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const user = useCurrentUser();
  const { haptics } = useServices().platform;
  const showToast = useToast();
  const openProfile = useOpenProfile();
  // It holds the record, because FlashList can recycle this row while its sheet is open.
  const [openSheet, setOpenSheet] = useState<{
    name: "actions" | "edit";
    followUp: Records["follow_up"];
  } | null>(null);
  const { title } = followUp;
  const isDone = followUp.done_at !== null;
  const isPastDue = isOverdue(followUp, now);
  const dueColor = isPastDue ? "danger" : "textTertiary";
  const openActions = (): void => setOpenSheet({ name: "actions", followUp });
  const closeSheet = (): void => setOpenSheet(null);
  const reopenFollowUp = (): void =>
    updateFollowUp(workspace, followUp, { done_at: null });

  function completeFollowUp(): void {
    updateFollowUp(workspace, followUp, {
      done_at: workspace.getCurrentTime().toISOString()
    });
    haptics.triggerImpact("light");
    showToast({
      text: t("followUps.completed"),
      action: { label: t("common.undo"), onPress: reopenFollowUp }
    });
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={t("followUps.complete", { title })}
        onPress={isDone ? reopenFollowUp : completeFollowUp}
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? "circle-check" : "circle"}
          size={26}
          color={isDone ? "accent" : dueColor}
        />
      </Touchable>
      <Touchable
        onPress={
          hasSubjectLink ? () => openProfile(getSubject(followUp)) : openActions
        }
        onLongPress={openActions}
        style={styles.texts}
      >
        <Text
          variant="title"
          color={isDone ? "textTertiary" : "text"}
          numberOfLines={hasSubjectLink ? 3 : undefined}
          style={isDone && styles.done}
        >
          {title}
        </Text>
        <View style={styles.details}>
          {hasSubjectLink && (
            <Text variant="detail" color="textSecondary" numberOfLines={1}>
              {followUp.subject_name}
            </Text>
          )}
          <Text variant="notice" color={dueColor}>
            {joinDetails([
              // Outside a record, overdue rows have their own heading.
              isPastDue && !hasSubjectLink && t("followUps.overdue"),
              formatDayAndTime(t, followUp.due_at, now)
            ])}
          </Text>
        </View>
      </Touchable>
      {followUp.owner_id !== user.id && (
        <OwnerAvatar ownerId={followUp.owner_id} />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label={t("followUps.actions", { title })}
        onPress={openActions}
      />
      {openSheet?.name === "actions" && (
        <FollowUpActionsSheet
          followUp={openSheet.followUp}
          now={now}
          onEdit={() => setOpenSheet({ ...openSheet, name: "edit" })}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === "edit" && (
        <FollowUpEditSheet followUp={openSheet.followUp} onClose={closeSheet} />
      )}
    </View>
  );
});

/** The hairline between two FollowUpRows. */
export function FollowUpDivider(): ReactElement {
  return <Divider style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { marginLeft: CHECKBOX_WIDTH },
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 66,
    paddingRight: 4
  },
  checkbox: {
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    width: CHECKBOX_WIDTH
  },
  texts: { flex: 1, gap: 2, paddingVertical: 10, paddingRight: 4 },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: 8
  },
  done: { textDecorationLine: "line-through" }
});
