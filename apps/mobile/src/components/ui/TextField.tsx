import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues
} from "react-hook-form";
import { View, type TextInputProps } from "react-native";
import { createThemedStyles } from "../../styles/useTheme";
import { Text } from "./Text";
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
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <Text variant="notice" color="textSecondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          fieldState.invalid && styles.invalid
        ]}
      />
      {fieldState.error && (
        <Text role="alert" aria-live="polite" variant="notice" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted
  },
  multiline: {
    minHeight: 112,
    maxHeight: 200,
    paddingVertical: 12,
    textAlignVertical: "top"
  },
  invalid: { borderColor: colors.danger }
}));
