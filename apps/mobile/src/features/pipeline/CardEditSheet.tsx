import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import { formatBrlAmount } from "@trato/shared/money";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { Button } from "../../components/ui/Button";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { FormSheet } from "../../components/ui/FormSheet";
import { useWorkspace } from "../../hooks/useWorkspace";
import { truncateName } from "../records/formatFields";
import { useEditSession } from "../records/useEditSession";
import { buildValueSchema, OwnerField, ValueField } from "./cardFields";
import { deleteCard, updateCard } from "./cardMutations";

interface Props {
  card: Records["card"];
  onClose: () => void;
}

export function CardEditSheet({ card, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const { initialRecord = card, commitEdit } = useEditSession("card", card);
  const { value_cents, owner_id } = initialRecord;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      value_cents: value_cents > 0 ? formatBrlAmount(value_cents) : "",
      owner_id
    },
    resolver: zodResolver(
      z.object({ value_cents: buildValueSchema(t), owner_id: z.string() })
    )
  });

  const submitForm = handleSubmit(values => {
    commitEdit(values, changes => updateCard(workspace, card, changes));
    onClose();
  });

  function confirmRemoval(): void {
    confirmAction({
      title: t("pipeline.removeTitle"),
      message: t("pipeline.removeMessage", {
        name: truncateName(card.subject_name)
      }),
      confirmLabel: t("pipeline.removeConfirm"),
      isDestructive: true,
      onConfirm() {
        onClose();
        deleteCard(workspace, card);
      }
    });
  }

  return (
    <FormSheet
      title={t("pipeline.editTitle")}
      submitLabel={t("common.save")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
      secondaryAction={
        <Button
          isCompact
          variant="danger"
          label={t("pipeline.remove")}
          onPress={confirmRemoval}
        />
      }
    >
      <ValueField control={control} name="value_cents" />
      <OwnerField control={control} name="owner_id" />
    </FormSheet>
  );
}
