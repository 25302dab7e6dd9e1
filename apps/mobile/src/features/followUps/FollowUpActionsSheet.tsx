import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { MenuSheet } from "../../components/ui/MenuSheet";
import { useToast } from "../../components/ui/ToastProvider";
import { useWorkspace } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../i18n/dates";
import { listDuePresets } from "./duePresets";
import { deleteFollowUp, updateFollowUp } from "./followUpMutations";

interface Props {
  followUp: Records["follow_up"];
  now: Date;
  onEdit: () => void;
  onClose: () => void;
}

export function FollowUpActionsSheet({
  followUp,
  now,
  onEdit,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const showToast = useToast();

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
  }

  function confirmDeletion(): void {
    confirmAction({
      title: t("followUps.deleteTitle"),
      message: t("followUps.deleteMessage", { title: followUp.title }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      onConfirm: () => deleteFollowUp(workspace, followUp)
    });
  }

  const isOpen = followUp.done_at === null;
  const presets = isOpen ? listDuePresets(now) : [];
  return (
    <MenuSheet
      title={followUp.title}
      items={[
        ...presets.map(({ name, dueAt }) => ({
          icon: "clock" as const,
          label: t(`followUps.reschedule.${name}`),
          onPress: () => rescheduleFollowUp(dueAt)
        })),
        isOpen && {
          icon: "pencil",
          label: t("followUps.edit"),
          startsGroup: true,
          onPress: onEdit
        },
        {
          icon: "trash-2",
          label: t("followUps.delete"),
          isDestructive: true,
          onPress: confirmDeletion
        }
      ]}
      onClose={onClose}
    />
  );
}
