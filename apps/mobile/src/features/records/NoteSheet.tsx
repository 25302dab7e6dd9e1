import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { FormSheet } from "../../components/ui/FormSheet";
import { TextField } from "../../components/ui/TextField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { createNote, updateNote } from "./noteMutations";
import type { Subject } from "./subject";
import { useEditSession } from "./useEditSession";

const MAX_NOTE_LENGTH = 5000;

interface Props {
  subject: Subject;
  /** The note to edit. Without it, the form creates one. */
  note?: Records["note"];
  onClose: () => void;
}

export function NoteSheet({ subject, note, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { initialRecord, commitEdit } = useEditSession("note", note);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { body: initialRecord?.body ?? "" },
    resolver: zodResolver(
      z.object({
        body: z
          .string()
          .check(
            z.trim(),
            z.minLength(1, t("records.validation.noteRequired")),
            z.maxLength(
              MAX_NOTE_LENGTH,
              t("records.validation.tooLong", { maxLength: MAX_NOTE_LENGTH })
            )
          )
      })
    )
  });

  const submitForm = handleSubmit(({ body }) => {
    if (note) commitEdit({ body }, () => updateNote(workspace, note, body));
    else createNote(workspace, subject, body);
    onClose();
  });

  return (
    <FormSheet
      title={t(note ? "records.note.edit" : "records.note.create")}
      submitLabel={t("common.save")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="body"
        label={t("records.note.body")}
        placeholder={t("records.note.placeholder")}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
