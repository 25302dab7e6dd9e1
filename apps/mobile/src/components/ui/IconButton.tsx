import type { ReactElement } from "react";
import { MIN_TARGET_SIZE, type ColorName } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const ICON_COLORS = {
  plain: "textSecondary",
  outlined: "text",
  tinted: "accent",
  filled: "onAccent"
} satisfies Record<string, ColorName>;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  isDisabled
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
    >
      <Icon
        name={icon}
        size={variant === "plain" ? 22 : 20}
        color={ICON_COLORS[variant]}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: { alignItems: "center", justifyContent: "center" },
  plain: {},
  outlined: { borderRadius: 14, borderWidth: 1, borderColor: colors.divider },
  tinted: { borderRadius: 14, backgroundColor: colors.accentTint },
  filled: { borderRadius: MIN_TARGET_SIZE / 2, backgroundColor: colors.accent }
}));
