import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FieldFrame, useFieldStyles } from "./FieldFrame";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  /** The text of the current choice. */
  valueText: string | undefined;
  placeholder?: string;
  errorMessage?: string;
  onPress: () => void;
}

/** A labelled form row that shows a choice. `onPress` opens the picker. */
export function PickerField({
  label,
  valueText,
  placeholder,
  errorMessage,
  onPress
}: Props): ReactElement {
  const fieldStyles = useFieldStyles();
  return (
    <FieldFrame label={label} errorMessage={errorMessage}>
      <Touchable
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        onPress={onPress}
        style={[
          fieldStyles.box,
          styles.row,
          !!errorMessage && fieldStyles.invalid
        ]}
      >
        <Text
          color={valueText ? "text" : "textTertiary"}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  value: { flex: 1, fontSize: 16 }
});
