import type { Records } from "@trato/shared/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { SectionHeading } from "../../components/ui/Group";
import { OptionRow } from "../../components/ui/OptionRow";
import { Sheet } from "../../components/ui/Sheet";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../i18n/dates";
import { getSubject } from "../records/subject";
import { listDuePresets } from "./duePresets";
import { deleteFollowUp, updateFollowUp } from "./followUpMutations";
import { FollowUpSheet } from "./FollowUpSheet";

interface Props {
  followUp: Records["follow_up"];
  now: Date;
  onClose: () => void;
}

export function FollowUpActionsSheet({
  followUp,
  now,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const [isEditing, setIsEditing] = useState(false);

  function rescheduleFollowUp(dueAt: Date): void {
    updateFollowUp(workspace, followUp, { due_at: dueAt.toISOString() });
    showToast({
      text: t("followUps.scheduled", { time: formatDayAndTime(t, dueAt, now) }),
      action: {
        label: t("common.undo"),
        onPress: () =>
          updateFollowUp(workspace, followUp, { due_at: followUp.due_at })
      }
    });
    onClose();
  }

  function confirmDeletion(): void {
    onClose();
    confirmAction({
      title: t("followUps.deleteTitle"),
      message: t("followUps.deleteMessage", { title: followUp.title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteFollowUp(workspace, followUp)
    });
  }

  if (isEditing) {
    return (
      <FollowUpSheet
        subject={getSubject(followUp)}
        followUp={followUp}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={followUp.title} onClose={onClose}>
      {followUp.done_at === null && (
        <>
          <SectionHeading title={t("followUps.reschedule")} />
          {listDuePresets(now).map(({ name, dueAt }) => (
            <OptionRow
              key={name}
              icon="clock"
              label={t(`followUps.presets.${name}`)}
              onPress={() => rescheduleFollowUp(dueAt)}
            />
          ))}
          <Divider />
          <OptionRow
            icon="pencil"
            label={t("followUps.edit")}
            onPress={() => setIsEditing(true)}
          />
        </>
      )}
      <OptionRow
        isDestructive
        icon="trash-2"
        label={t("followUps.delete")}
        onPress={confirmDeletion}
      />
    </Sheet>
  );
}
