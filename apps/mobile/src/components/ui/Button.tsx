import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { MIN_TARGET_SIZE, type ColorName } from "../../styles/theme";
import { useTheme } from "../../styles/useTheme";

// Paper truncates a label to one line.
const MAX_FONT_SCALE = 1.5;

const VARIANTS = {
  primary: { fill: "accent", text: "onAccent" },
  secondary: { fill: "accentTint", text: "accent" },
  neutral: { fill: "muted", text: "text" },
  danger: { fill: "dangerTint", text: "danger" }
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact,
  isDisabled,
  isLoading
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperButton
      mode="contained"
      onPress={onPress}
      disabled={isDisabled || isLoading}
      loading={isLoading}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      buttonColor={colors[VARIANTS[variant].fill]}
      textColor={colors[VARIANTS[variant].text]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={isCompact ? styles.compactLabel : styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 52 },
  label: { fontSize: 16, fontWeight: "800" },
  compactContent: { minHeight: MIN_TARGET_SIZE },
  compactLabel: { fontSize: 14, fontWeight: "700", marginHorizontal: 16 }
});
