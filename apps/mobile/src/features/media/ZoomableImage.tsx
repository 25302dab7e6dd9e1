import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from "react-native-reanimated";
import { INITIAL_ZOOM, scaleZoom, translateZoom } from "./zoom";

const DOUBLE_TAP_SCALE = 2.5;

interface Props {
  uri: string;
  label: string;
  aspectRatio?: number;
  onError: () => void;
}

export function ZoomableImage({
  uri,
  label,
  aspectRatio,
  onError
}: Props): ReactElement {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const frame = {
    ...size,
    imageAspectRatio: aspectRatio ?? size.width / size.height
  };
  const zoom = useSharedValue(INITIAL_ZOOM);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(
        scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame)
      );
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        zoom.set(translateZoom(zoom.get(), { x: changeX, y: changeY }, frame));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onEnd(point => {
        const isZoomed = zoom.get().scale > 1;
        zoom.set(
          withTiming(
            isZoomed
              ? INITIAL_ZOOM
              : scaleZoom(INITIAL_ZOOM, DOUBLE_TAP_SCALE, point, frame)
          )
        );
      })
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        style={styles.frame}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.Image
          accessible
          role="img"
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android decodes a local file at the view's size by default, which blurs a zoom.
          resizeMethod="scale"
          onError={onError}
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  image: { flex: 1 }
});
