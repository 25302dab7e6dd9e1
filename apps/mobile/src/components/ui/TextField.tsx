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

const WRAPPED_INPUT_PROPS: TextInputProps = {
  multiline: true,
  submitBehavior: "blurAndSubmit",
  enterKeyHint: "done"
};

export interface TextFieldOptions extends TextInputProps {
  /** When true, a long value wraps and the field grows. The return key still adds no line. */
  isWrapped?: boolean;
}

interface Props<Values extends FieldValues, Output> extends TextFieldOptions {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
}

/** A labelled field of a react-hook-form form, with its error beneath it. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  isWrapped,
  ...inputProps
}: Props<Values, Output>): ReactElement {
  const fieldStyles = useFieldStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState
  } = useController({ control, name });
  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <TextInput
        // A failed submit focuses the first invalid field, which scrolls it into view.
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...(isWrapped && WRAPPED_INPUT_PROPS)}
        {...inputProps}
        style={[
          fieldStyles.box,
          isWrapped && styles.wrapped,
          inputProps.multiline && styles.multiline,
          fieldState.invalid && fieldStyles.invalid
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  wrapped: { maxHeight: 136, paddingVertical: 13 },
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: 12,
    textAlignVertical: "top"
  }
});
