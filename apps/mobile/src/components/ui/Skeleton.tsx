import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useSharedValue,
  withRepeat,
  withTiming
} from "react-native-reanimated";
import { GUTTER } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";

const ROW_COUNT = 7;

/** Pulsing rows that stand in for a list during its first load. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0.42);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.88, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={{ opacity }}
    >
      {Array.from({ length: ROW_COUNT }, (_item, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={styles.titleLine} />
            <View style={styles.detailLine} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10
  },
  circle: {
    width: 48,
    height: 48,
    borderRadius: 24,
    backgroundColor: colors.divider
  },
  lines: { flex: 1, gap: 8 },
  titleLine: {
    width: "60%",
    height: 14,
    borderRadius: 7,
    backgroundColor: colors.divider
  },
  detailLine: {
    width: "78%",
    height: 12,
    borderRadius: 6,
    backgroundColor: colors.border
  }
}));
