import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../../components/ui/FormSheet";
import { TextField } from "../../components/ui/TextField";
import { useToast } from "../../components/ui/ToastProvider";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatDayAndTime } from "../../i18n/dates";
import { DueFields } from "./DueFields";
import { getDefaultDueTime } from "./duePresets";
import type { FollowUpFields } from "./followUpMutations";
import { buildFollowUpSchema, formatDueInput } from "./followUpSchema";

const MAX_TITLE_LENGTH = 120;

interface Props {
  followUp?: FollowUpFields;
  onSave: (fields: FollowUpFields) => void;
  onClose: () => void;
}

export function FollowUpFormSheet({
  followUp,
  onSave,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const now = useCurrentTime();
  const form = useForm({
    resolver: zodResolver(buildFollowUpSchema(t, now)),
    defaultValues: {
      title: followUp?.title ?? t("followUps.defaultTitle"),
      ...formatDueInput(t, followUp?.due_at ?? getDefaultDueTime(now))
    }
  });

  const submitForm = form.handleSubmit(fields => {
    onSave(fields);
    const time = formatDayAndTime(t, fields.due_at, now);
    showToast({ text: t("followUps.scheduled", { time }) });
    onClose();
  });

  return (
    <FormSheet
      title={t(followUp ? "followUps.editTitle" : "followUps.createTitle")}
      submitLabel={t("common.save")}
      hasUnsavedInput={form.formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="title"
        label={t("followUps.titleField")}
        maxLength={MAX_TITLE_LENGTH}
        isWrapped
        selectTextOnFocus={!followUp}
      />
      <DueFields form={form} now={now} />
    </FormSheet>
  );
}
