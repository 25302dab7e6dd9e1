import { useState, type ReactElement, type ReactNode } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { OptionRow } from "./OptionRow";
import { PickerField } from "./PickerField";
import { Sheet } from "./Sheet";

export interface SelectOption {
  value: string;
  label: string;
  description?: string;
  leading?: ReactNode;
}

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

  function selectValue(value: string): void {
    setIsOpen(false);
    if (value === field.value) return;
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
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {options.map(({ value, ...rowProps }) => (
            <OptionRow
              key={value}
              {...rowProps}
              isSelected={value === field.value}
              onPress={() => selectValue(value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
