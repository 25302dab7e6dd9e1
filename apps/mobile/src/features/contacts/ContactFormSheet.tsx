import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import { normalizePhoneNumber } from "@trato/shared/phone";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useConfirm } from "../../components/ui/ConfirmProvider";
import { FormSheet } from "../../components/ui/FormSheet";
import { TextField } from "../../components/ui/TextField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CompanyField } from "../companies/CompanyField";
import { getFieldProps } from "../records/fieldProps";
import { formatFields } from "../records/formatFields";
import { useEditSession } from "../records/useEditSession";
import { useOpenProfile } from "../records/useOpenProfile";
import { createContact, updateContact } from "./contactMutations";
import { buildContactSchema } from "./contactSchema";
import { KnownContactLink } from "./KnownContactLink";
import { useContactByPhone } from "./useContactByPhone";

type Contact = Records["contact"];

interface Props {
  /** The contact to edit. Without it, the form creates one. */
  contact?: Contact;
  /** What a new contact starts with. A `company_id` cannot be changed in the form. */
  initialFields?: Partial<Pick<Contact, "name" | "phone" | "company_id">>;
  onCreated?: (contact: Contact) => void;
  /** Called when the user chooses the contact that has the typed number. Default: open it. */
  onUseExisting?: (contact: Contact) => void;
  onClose: () => void;
}

export function ContactFormSheet({
  contact,
  initialFields,
  onCreated,
  onUseExisting,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const openProfile = useOpenProfile();
  const workspace = useWorkspace();
  const confirmAction = useConfirm();
  const { initialRecord = initialFields, commitEdit } = useEditSession(
    "contact",
    contact
  );
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
    setError
  } = useForm({
    defaultValues: {
      ...formatFields(initialRecord),
      company_id: initialRecord?.company_id ?? null
    },
    resolver: zodResolver(buildContactSchema(t))
  });
  const phone = normalizePhoneNumber(useWatch({ control, name: "phone" }));
  const knownContact = useContactByPhone(
    phone === contact?.phone ? null : phone
  );

  const submitForm = handleSubmit(values => {
    if (knownContact)
      return setError("phone", { message: t("errors.phone_in_use") });
    onClose();
    if (contact)
      return commitEdit(values, changes =>
        updateContact(workspace, contact, changes)
      );
    const createdContact = createContact(workspace, values);
    onCreated?.(createdContact);
  });

  function selectContact(selected: Contact): void {
    onClose();
    if (onUseExisting) onUseExisting(selected);
    else openProfile({ type: "contact", id: selected.id });
  }

  function confirmSelection(selected: Contact): void {
    if (Object.keys(dirtyFields).every(name => name === "phone"))
      return selectContact(selected);
    confirmAction({
      title: t("common.discardInputTitle"),
      message: t("common.discardInputMessage"),
      confirmLabel: t(
        onUseExisting
          ? "records.contact.useExisting"
          : "records.contact.openExisting"
      ),
      onConfirm: () => selectContact(selected)
    });
  }

  return (
    <FormSheet
      title={t(contact ? "records.contact.edit" : "records.contact.create")}
      submitLabel={t("common.save")}
      hasUnsavedInput={isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField
        control={control}
        {...getFieldProps(t, "name")}
        autoFocus={!initialRecord?.name}
      />
      <TextField control={control} {...getFieldProps(t, "phone")} />
      {knownContact && (
        <KnownContactLink
          contact={knownContact}
          description={t(
            onUseExisting
              ? "records.contact.knownUse"
              : "records.contact.knownOpen"
          )}
          onPress={() => confirmSelection(knownContact)}
        />
      )}
      <TextField control={control} {...getFieldProps(t, "email")} />
      {!initialFields?.company_id && (
        <CompanyField control={control} name="company_id" />
      )}
      <TextField control={control} {...getFieldProps(t, "tags")} />
    </FormSheet>
  );
}
