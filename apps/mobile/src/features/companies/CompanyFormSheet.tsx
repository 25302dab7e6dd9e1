import { zodResolver } from "@hookform/resolvers/zod";
import type { Records } from "@trato/shared/api";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { FormSheet } from "../../components/ui/FormSheet";
import { TextField } from "../../components/ui/TextField";
import { useWorkspace } from "../../hooks/useWorkspace";
import { getFieldProps } from "../records/fieldProps";
import {
  buildCnpjSchema,
  buildEmailSchema,
  buildNameSchema,
  buildPhoneSchema,
  buildTagsSchema
} from "../records/fieldSchemas";
import { formatFields } from "../records/formatFields";
import { useEditSession } from "../records/useEditSession";
import { createCompany, updateCompany } from "./companyMutations";

interface Props {
  /** The company to edit. Without it, the form creates one. */
  company?: Records["company"];
  initialName?: string;
  onCreated?: (company: Records["company"]) => void;
  onClose: () => void;
}

export function CompanyFormSheet({
  company,
  initialName,
  onCreated,
  onClose
}: Props): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { initialRecord, commitEdit } = useEditSession("company", company);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: formatFields(initialRecord ?? { name: initialName }),
    resolver: zodResolver(
      z.object({
        name: buildNameSchema(t),
        tax_id: buildCnpjSchema(t),
        phone: buildPhoneSchema(t),
        email: buildEmailSchema(t),
        tags: buildTagsSchema(t)
      })
    )
  });

  const submitForm = handleSubmit(values => {
    onClose();
    if (company)
      return commitEdit(values, changes =>
        updateCompany(workspace, company, changes)
      );
    const createdCompany = createCompany(workspace, values);
    onCreated?.(createdCompany);
  });

  return (
    <FormSheet
      title={t(company ? "records.company.edit" : "records.company.create")}
      submitLabel={t("common.save")}
      hasUnsavedInput={formState.isDirty}
      onSubmit={() => void submitForm()}
      onClose={onClose}
    >
      <TextField
        control={control}
        {...getFieldProps(t, "name")}
        autoFocus={!company && !initialName}
      />
      <TextField control={control} {...getFieldProps(t, "tax_id")} />
      <TextField control={control} {...getFieldProps(t, "phone")} />
      <TextField control={control} {...getFieldProps(t, "email")} />
      <TextField control={control} {...getFieldProps(t, "tags")} />
    </FormSheet>
  );
}
