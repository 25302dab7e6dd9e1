import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "react-native-reanimated";
import { MIN_TARGET_SIZE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import { formatDuration } from "./fileDescriptions";

const ACCESSIBILITY_STEP_SECONDS = 5;
// Smaller than the distance at which the list scrolls or the bubble swipes.
const DRAG_THRESHOLD = 4;
const THUMB_SIZE = 12;

interface Props {
  positionSeconds: number;
  durationSeconds: number;
  onSeek: (positionSeconds: number) => void;
}

export function SeekBar({
  positionSeconds,
  durationSeconds,
  onSeek
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [dragX, setDragX] = useState<number | null>(null);
  const playedWidth =
    durationSeconds > 0 ? (positionSeconds / durationSeconds) * width : 0;

  function seekToPosition(seconds: number): void {
    onSeek(clamp(seconds, 0, durationSeconds));
  }

  function seekToTouch({ x }: { x: number }, isSuccessful: boolean): void {
    if (isSuccessful) seekToPosition((x / width) * durationSeconds);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDragX(x))
      .onEnd(seekToTouch)
      .onFinalize(() => setDragX(null)),
    Gesture.Tap().runOnJS(true).onEnd(seekToTouch)
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t("media.audioPosition")}
        aria-valuetext={t("media.audioPositionValue", {
          position: formatDuration(positionSeconds),
          duration: formatDuration(durationSeconds)
        })}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === "increment" ? 1 : -1;
          seekToPosition(
            positionSeconds + direction * ACCESSIBILITY_STEP_SECONDS
          );
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        <View style={styles.track} />
        <View
          style={[
            styles.played,
            { width: clamp(dragX ?? playedWidth, 0, width) }
          ]}
        />
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    height: MIN_TARGET_SIZE
  },
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.divider
  },
  played: { height: 4, borderRadius: 2, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.accent
  }
}));
