import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../../styles/useTheme";
import { Text } from "./Text";

interface Props {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a form control, and the error beneath it. */
export function FieldFrame({
  label,
  errorMessage,
  children
}: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Text variant="notice" color="textSecondary">
        {label}
      </Text>
      {children}
      {!!errorMessage && (
        <Text role="alert" aria-live="polite" variant="notice" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

export const useFieldStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted
  },
  invalid: { borderColor: colors.danger }
}));

const styles = StyleSheet.create({ frame: { gap: 6 } });
