import type { ReactElement } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle
} from "react-native";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";

interface Props extends Omit<PressableProps, "style"> {
  /** Rows use "fill"; controls with their own shape use "fade". */
  feedback?: "fill" | "fade";
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: a minimum size and visible press feedback. */
export function Touchable({
  feedback = "fade",
  style,
  ...pressableProps
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles[feedback]
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  fill: { backgroundColor: colors.muted },
  fade: { opacity: 0.6 },
  disabled: { opacity: 0.5 }
}));
