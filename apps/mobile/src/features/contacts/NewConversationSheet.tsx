import { zodResolver } from "@hookform/resolvers/zod";
import { formatPhoneNumber, normalizePhoneNumber } from "@trato/shared/phone";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { FormSheet } from "../../components/ui/FormSheet";
import { Text } from "../../components/ui/Text";
import { TextField } from "../../components/ui/TextField";
import { getFieldProps } from "../records/fieldProps";
import {
  buildOptionalNameSchema,
  buildPhoneSchema
} from "../records/fieldSchemas";
import { KnownContactLink } from "./KnownContactLink";
import { useContactByPhone } from "./useContactByPhone";
import type { Recipient } from "./useWhatsAppLauncher";

interface Props {
  onSubmit: (recipient: Recipient) => void;
  onClose: () => void;
}

export function NewConversationSheet({
  onSubmit,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState, setError } = useForm({
    defaultValues: { phone: "", name: "" },
    resolver: zodResolver(
      z.object({ phone: buildPhoneSchema(t), name: buildOptionalNameSchema(t) })
    )
  });
  const knownContact = useContactByPhone(
    normalizePhoneNumber(useWatch({ control, name: "phone" }))
  );

  const submitForm = handleSubmit(({ phone, name }) => {
    if (!phone)
      return setError("phone", {
        message: t("records.validation.phoneRequired")
      });
    onSubmit({
      name: name || formatPhoneNumber(phone),
      phone,
      company_id: null
    });
  });

  return (
    <FormSheet
      title={t("records.whatsApp.newConversation")}
      submitLabel={t("records.whatsApp.start")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField control={control} {...getFieldProps(t, "phone")} autoFocus />
      {knownContact ? (
        <KnownContactLink
          contact={knownContact}
          description={t("records.whatsApp.knownContact")}
          onPress={() => onSubmit(knownContact)}
        />
      ) : (
        <TextField
          control={control}
          {...getFieldProps(t, "name")}
          placeholder={t("records.whatsApp.optional")}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {t("records.whatsApp.templateHint")}
      </Text>
    </FormSheet>
  );
}
