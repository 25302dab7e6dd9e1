import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "../../../components/ui/Icon";
import { useServices } from "../../../hooks/useServices";

const ACTIVATION_DISTANCE = 16;
const SCROLL_DISTANCE = 10;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 72;
// A drag from the screen's edge is the system's back gesture.
const BACK_GESTURE_WIDTH = 24;

interface Props {
  /** Without it, the row does not move. */
  onReply: (() => void) | undefined;
  children: ReactNode;
}

export function SwipeToReply({ onReply, children }: Props): ReactElement {
  const { haptics } = useServices().platform;
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }]
  }));

  function startReply(): void {
    haptics.triggerImpact("light");
    onReply?.();
  }

  const gesture = Gesture.Pan()
    .withTestId("swipe-to-reply")
    .enabled(onReply !== undefined)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(event => offset.set(clamp(event.translationX, 0, MAX_DISTANCE)))
    .onEnd((event, isCompleted) => {
      offset.set(withTiming(0));
      if (isCompleted && event.translationX >= REPLY_DISTANCE)
        scheduleOnRN(startReply);
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={animatedStyle}>
        <View style={styles.icon}>
          <Icon name="reply" />
        </View>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  icon: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -28,
    justifyContent: "center"
  }
});
