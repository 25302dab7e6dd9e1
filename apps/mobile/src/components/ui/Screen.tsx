import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "../../styles/useTheme";

interface Props {
  /** True in a tab, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** A screen's background. It keeps the content clear of the system bars. */
export function Screen({ hasTabBar = false, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom
  };
  return <View style={[useStyles().screen, padding]}>{children}</View>;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background }
}));
