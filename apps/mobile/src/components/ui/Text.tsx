import type { ReactElement } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";
import type { ColorName } from "../../styles/theme";
import { useTheme } from "../../styles/useTheme";

const variants = StyleSheet.create({
  display: { fontSize: 29, fontWeight: "800", letterSpacing: -0.8 },
  heading: { fontSize: 18, fontWeight: "700" },
  title: { fontSize: 16, fontWeight: "600" },
  body: { fontSize: 15, lineHeight: 21 },
  detail: { fontSize: 14, lineHeight: 20 },
  notice: { fontSize: 13, fontWeight: "600" },
  caption: { fontSize: 13 },
  label: { fontSize: 12, fontWeight: "700" },
  micro: { fontSize: 11, fontWeight: "600" }
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color = "text",
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[variants[variant], { color: colors[color] }, style]}
    />
  );
}
