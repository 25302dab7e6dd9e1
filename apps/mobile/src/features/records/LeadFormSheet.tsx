import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../../components/ui/FormSheet";
import { TextField } from "../../components/ui/TextField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CompanyField } from "../companies/CompanyField";
import { updateContact, upsertContact } from "../contacts/contactMutations";
import { findContactByPhone } from "../contacts/contactQueries";
import { buildContactSchema } from "../contacts/contactSchema";
import { useCachedContact } from "../contacts/useContact";
import { getFieldProps } from "./fieldProps";
import { formatFields } from "./formatFields";
import { updateLead } from "./leadMutations";
import { useEditSession } from "./useEditSession";

interface Props {
  lead: Records["lead"];
  onClose: () => void;
}

/** Edits a lead. The phone and e-mail are saved to its contact. */
export function LeadFormSheet({ lead, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const contact = useCachedContact(lead.contact_id);
  const leadEdit = useEditSession("lead", lead);
  const contactEdit = useEditSession("contact", contact);
  const { phone, email } = formatFields(contactEdit.initialRecord);
  const { name, tags } = formatFields(leadEdit.initialRecord);
  const { control, handleSubmit, formState, setError } = useForm({
    defaultValues: {
      name,
      phone,
      email,
      tags,
      company_id: leadEdit.initialRecord?.company_id ?? null
    },
    resolver: zodResolver(buildContactSchema(t))
  });
  // Blank fields would erase the details of a contact that was not cached when the form opened.
  const canEditContact = !lead.contact_id || !!contactEdit.initialRecord;

  const submitForm = handleSubmit(({ phone, email, ...leadFields }) => {
    if (contact && canEditContact) {
      if (phone !== contact.phone && findContactByPhone(workspace, phone)) {
        return setError("phone", { message: t("errors.phone_in_use") });
      }
      contactEdit.commitEdit({ phone, email }, changes =>
        updateContact(workspace, contact, changes)
      );
    }
    const contactLink =
      !lead.contact_id && (phone || email)
        ? {
            contact_id: upsertContact(workspace, {
              ...leadFields,
              phone,
              email,
              tags: []
            }).id
          }
        : {};
    leadEdit.commitEdit({ ...leadFields, ...contactLink }, changes =>
      updateLead(workspace, lead, changes)
    );
    onClose();
  });

  return (
    <FormSheet
      title={t("records.lead.edit")}
      submitLabel={t("common.save")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField control={control} {...getFieldProps(t, "name")} />
      {canEditContact && (
        <>
          <TextField control={control} {...getFieldProps(t, "phone")} />
          <TextField control={control} {...getFieldProps(t, "email")} />
        </>
      )}
      <CompanyField control={control} name="company_id" />
      <TextField control={control} {...getFieldProps(t, "tags")} />
    </FormSheet>
  );
}
