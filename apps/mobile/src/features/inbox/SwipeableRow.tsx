import { useEffect, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE } from "../../styles/theme";
import { createThemedStyles } from "../../styles/useTheme";
import type { RowAction } from "../conversation/rowActions";

const ACTION_WIDTH = 72;
const ACTIVATION_DISTANCE = 12;
// A release counts as the position that its velocity reaches after this time.
const MOMENTUM_SECONDS = 0.2;

interface Props {
  /** The first is the main action, at the screen's edge. */
  actions: RowAction[];
  /** Also true during a drag. The buttons are mounted only while it is true. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  children: ReactNode;
}

export function SwipeableRow({
  actions,
  isOpen,
  onOpenChange,
  children
}: Props): ReactElement {
  const styles = useStyles();
  const width = actions.length * ACTION_WIDTH;
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }]
  }));

  useEffect(() => {
    if (!isOpen) offset.set(withTiming(0));
  }, [isOpen, offset]);

  const gesture = Gesture.Pan()
    .withTestId("swipe-row")
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onOpenChange, true))
    .onChange(event =>
      offset.set(clamp(offset.get() + event.changeX, -width, 0))
    )
    .onEnd(event => {
      const staysOpen =
        offset.get() + event.velocityX * MOMENTUM_SECONDS < -width / 2;
      offset.set(withTiming(staysOpen ? -width : 0));
      scheduleOnRN(onOpenChange, staysOpen);
    });

  function renderAction(action: RowAction, index: number): ReactElement {
    const color = index === 0 ? "onAccent" : "text";
    return (
      <Touchable
        key={action.name}
        onPress={() => {
          // Without an animation, because the list can recycle this row for another record.
          offset.set(0);
          onOpenChange(false);
          action.onPress();
        }}
        style={[styles.action, index === 0 && styles.mainAction]}
      >
        <Icon name={action.icon} color={color} />
        <Text
          variant="micro"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {action.label}
        </Text>
      </Touchable>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        {isOpen && (
          <View style={[StyleSheet.absoluteFill, styles.actions]}>
            {actions.map(renderAction)}
          </View>
        )}
        <Animated.View style={[styles.content, animatedStyle]}>
          {children}
          {isOpen && (
            <Pressable
              accessible={false}
              onPress={() => onOpenChange(false)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { backgroundColor: colors.background },
  actions: { flexDirection: "row-reverse" },
  action: {
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    backgroundColor: colors.muted
  },
  mainAction: { backgroundColor: colors.accent }
}));
