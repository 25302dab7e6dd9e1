import { clamp } from "react-native-reanimated";

const MAX_SCALE = 5;

type Point = { x: number; y: number };
type Size = { width: number; height: number };
/** A scale around the frame's center, then a translation. */
type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Moves the content by `offset`, as far as it still covers `frame`. */
export function translateZoom(
  { x, y, scale }: Zoom,
  offset: Point,
  frame: Size
): Zoom {
  "worklet";
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {
    x: clamp(x + offset.x, -maxX, maxX),
    y: clamp(y + offset.y, -maxY, maxY),
    scale
  };
}

/** Multiplies the scale by `factor`. The content under `focalPoint` stays there. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  frame: Size
): Zoom {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (frame.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (frame.height / 2 + zoom.y - focalPoint.y) * growth
  };
  return translateZoom({ ...zoom, scale }, offset, frame);
}
