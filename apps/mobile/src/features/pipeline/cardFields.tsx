import { formatBrlAmount, parseBrlAmount } from "@trato/shared/money";
import type { TFunction } from "i18next";
import type { ReactElement } from "react";
import {
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod/mini";
import { Avatar } from "../../components/ui/Avatar";
import { SelectField } from "../../components/ui/SelectField";
import { TextField } from "../../components/ui/TextField";
import { useRecords } from "../../hooks/useRecords";

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** Parses a typed amount into cents. An empty field is zero. */
export function buildValueSchema(t: TFunction): z.ZodMiniType<number, string> {
  return z.pipe(
    z.transform((text: string) => parseBrlAmount(text.trim() || "0")),
    z.number(t("pipeline.invalidValue"))
  );
}

export function ValueField<Values extends FieldValues, Output>(
  props: Props<Values, Output>
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      label={t("pipeline.value")}
      placeholder={formatBrlAmount(0)}
      inputMode="decimal"
      selectTextOnFocus
    />
  );
}

/** Offers the active users, and the current owner even if deactivated. */
export function OwnerField<Values extends FieldValues, Output>(
  props: Props<Values, Output>
): ReactElement {
  const { t } = useTranslation();
  const users = useRecords({
    recordType: "user",
    where: "payload ->> 'is_active' OR id = ?",
    params: [useWatch(props)],
    orderBy: "payload ->> 'name' COLLATE NOCASE"
  });
  return (
    <SelectField
      {...props}
      label={t("pipeline.owner")}
      options={users.map(({ id, name }) => ({
        value: id,
        label: name,
        leading: <Avatar name={name} size={32} />
      }))}
    />
  );
}
