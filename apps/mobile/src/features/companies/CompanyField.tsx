import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PickerField } from "../../components/ui/PickerField";
import { CompanyPickerSheet } from "./CompanyPickerSheet";
import { useCompany } from "./useCompany";

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
}

/** A react-hook-form field whose value is a company's id, or null. */
export function CompanyField<Values extends FieldValues, Output>({
  control,
  name
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const company = useCompany(field.value).record;

  function selectCompany(companyId: string | null): void {
    field.onChange(companyId);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={t("records.types.company")}
        valueText={company?.name}
        placeholder={t(
          field.value ? "records.company.notCached" : "records.company.none"
        )}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CompanyPickerSheet
          selectedId={field.value}
          onSelect={selectCompany}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
