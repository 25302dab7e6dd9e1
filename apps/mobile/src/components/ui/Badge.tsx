import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_COMPACT_FONT_SCALE, type ColorName } from "../../styles/theme";
import { useTheme } from "../../styles/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const TONES = {
  accent: { fill: "accent", text: "onAccent" },
  success: { fill: "successTint", text: "success" },
  warning: { fill: "warningTint", text: "warning" },
  danger: { fill: "dangerTint", text: "danger" },
  neutral: { fill: "muted", text: "textSecondary" }
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

interface Props {
  text: string;
  tone: keyof typeof TONES;
  icon?: IconName;
  /** What a screen reader says instead of `text`. */
  label?: string;
}

export function Badge({ text, tone, icon, label }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-label={label}
      style={[styles.pill, { backgroundColor: colors[TONES[tone].fill] }]}
    >
      {icon && <Icon name={icon} size={12} color={TONES[tone].text} />}
      <Text
        variant="label"
        color={TONES[tone].text}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
    minHeight: 22,
    minWidth: 22,
    paddingHorizontal: 7,
    borderRadius: 999
  }
});
