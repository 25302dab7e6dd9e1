import type { ReactElement } from "react";
import { ActivityIndicator, type ViewProps } from "react-native";
import { useTheme } from "../../styles/useTheme";

export function Spinner(props: ViewProps): ReactElement {
  return <ActivityIndicator color={useTheme().colors.accent} {...props} />;
}
