import { useState, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { PickerField } from "./PickerField";
import { SelectSheet, type SelectOption } from "./SelectSheet";

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  options: SelectOption[];
  /** Called after the user chooses a different option. */
  onChange?: (value: string) => void;
}

/** A labelled field of a react-hook-form form, which opens a sheet of `options`. */
export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  onChange
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function changeValue(value: string): void {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={field.value}
          onChange={changeValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
