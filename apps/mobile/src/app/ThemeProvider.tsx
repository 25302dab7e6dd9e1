import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { Appearance, StatusBar, useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { useServices } from "../hooks/useServices";
import { buildPaperTheme } from "../styles/libraryThemes";
import { DARK_THEME, LIGHT_THEME } from "../styles/theme";
import { ThemeContext } from "../styles/useTheme";

export function ThemeProvider({
  children
}: {
  children: ReactNode;
}): ReactElement {
  const preference = useStore(
    useServices().preferences,
    preferences => preferences.theme
  );
  const systemScheme = useColorScheme();
  const scheme = preference === "system" ? systemScheme : preference;
  const theme = scheme === "dark" ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  // The system draws the keyboard, the pickers and the window's background in this scheme.
  useEffect(() => {
    Appearance.setColorScheme(
      preference === "system" ? "unspecified" : preference
    );
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? "light-content" : "dark-content"} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
