import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "../../styles/theme";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  submitLabel: string;
  hasUnsavedInput: boolean;
  onSubmit: () => void;
  onClose: () => void;
  /** Shown below the submit button. */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A sheet with a column of fields and its submit button. */
export function FormSheet({
  submitLabel,
  onSubmit,
  secondaryAction,
  children,
  ...sheetProps
}: Props): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View style={styles.form}>
        {children}
        <Button label={submitLabel} onPress={onSubmit} />
        {secondaryAction}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 16, paddingHorizontal: GUTTER, paddingTop: 4 }
});
