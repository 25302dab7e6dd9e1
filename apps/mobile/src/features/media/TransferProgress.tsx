import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../styles/useTheme";

interface Props {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function TransferProgress({ label, progress }: Props): ReactElement {
  const styles = useStyles();
  const percent = convertToPercent(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

export function convertToPercent(progress: number): number {
  return Math.floor(progress * 100);
}

const useStyles = createThemedStyles(colors => ({
  track: {
    alignSelf: "stretch",
    height: 4,
    borderRadius: 2,
    overflow: "hidden",
    backgroundColor: colors.divider
  },
  fill: { height: "100%", backgroundColor: colors.accent }
}));
