import type { ReactElement, ReactNode } from "react";
import { OptionRow } from "./OptionRow";
import { Sheet } from "./Sheet";

export interface SelectOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

export interface SelectSheetProps<Value extends string> {
  title: string;
  options: SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A sheet of options. Pressing one calls `onClose`, then `onChange` if it differs from `value`. */
export function SelectSheet<Value extends string>({
  title,
  options,
  value: selectedValue,
  onChange,
  onClose
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {options.map(({ value, ...rowProps }) => (
        <OptionRow
          key={value}
          {...rowProps}
          isSelected={value === selectedValue}
          onPress={() => {
            onClose();
            if (value !== selectedValue) onChange(value);
          }}
        />
      ))}
    </Sheet>
  );
}
