import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { DARK_THEME, LIGHT_THEME, type Colors, type Theme } from "./theme";

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME.colors));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
