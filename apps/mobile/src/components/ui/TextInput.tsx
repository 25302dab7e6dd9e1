import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  useContext,
  type ComponentProps,
  type ReactElement,
  type Ref
} from "react";
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps
} from "react-native";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { createThemedStyles, useTheme } from "../../styles/useTheme";
import { IsInSheetContext } from "./Sheet";

interface Props extends TextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame, for screens and sheets. */
export function TextInput({ ref, style, ...inputProps }: Props): ReactElement {
  const { colors } = useTheme();
  const themedProps: TextInputProps = {
    placeholderTextColor: colors.textTertiary,
    cursorColor: colors.accent,
    // iOS ignores cursorColor. On Android, selectionColor would be an opaque highlight.
    selectionColor: Platform.select({ ios: colors.accent }),
    ...inputProps,
    style: [useStyles().input, style]
  };
  return useContext(IsInSheetContext) ? (
    <BottomSheetTextInput
      // Its type is gesture-handler's wrapper, which forwards the native input.
      ref={ref as ComponentProps<typeof BottomSheetTextInput>["ref"]}
      {...themedProps}
    />
  ) : (
    <NativeTextInput ref={ref} {...themedProps} />
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { minHeight: MIN_TARGET_SIZE, fontSize: 16, color: colors.text }
}));
