import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext, type ReactElement } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps
} from "react-native";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { createThemedStyles, useTheme } from "../../styles/useTheme";
import { IsInSheetContext } from "./Sheet";

/** A themed input without a frame, for screens and sheets. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = useContext(IsInSheetContext)
    ? BottomSheetTextInput
    : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { minHeight: MIN_TARGET_SIZE, fontSize: 16, color: colors.text }
}));
