import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { StyleSheet, type TextInputProps } from "react-native";
import { FieldFrame, useFieldStyles } from "./FieldFrame";
import { TextInput } from "./TextInput";

interface Props<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A labelled field of a react-hook-form form, with its error beneath it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const fieldStyles = useFieldStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <TextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
        style={[
          fieldStyles.box,
          inputProps.multiline && styles.multiline,
          fieldState.invalid && fieldStyles.invalid
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: 12,
    textAlignVertical: "top"
  }
});
