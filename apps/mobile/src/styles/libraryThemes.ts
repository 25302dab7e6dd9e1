import {
  DefaultTheme,
  type Theme as NavigationTheme
} from "@react-navigation/native";
// Paper's Babel plugin bundles the whole library for an import of MD3LightTheme or MD3DarkTheme.
import {
  DefaultTheme as DefaultPaperTheme,
  type MD3Theme
} from "react-native-paper";
import type { Theme } from "./theme";

export function buildPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultPaperTheme,
    dark: isDark,
    colors: {
      ...DefaultPaperTheme.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      secondary: colors.accent,
      secondaryContainer: colors.accentTint,
      onSecondaryContainer: colors.accent,
      tertiary: colors.accent,
      tertiaryContainer: colors.accentTint,
      onTertiaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.muted,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.muted,
      onSurfaceDisabled: colors.textTertiary,
      error: colors.danger,
      outline: colors.textTertiary,
      outlineVariant: colors.divider,
      backdrop: colors.backdrop,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface
      }
    }
  };
}

export function buildNavigationTheme({
  isDark,
  colors
}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.accent
    }
  };
}
