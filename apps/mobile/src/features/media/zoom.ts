import { clamp } from "react-native-reanimated";

const MAX_SCALE = 5;

type Point = { x: number; y: number };
/** The view that the image is centered in and scaled to fit. */
type Frame = { width: number; height: number; imageAspectRatio: number };
/** A scale around the frame's center, then a translation. */
type Zoom = Point & { scale: number };

export const INITIAL_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

/** Moves the content by `offset`, until an edge of the image meets that of `frame`. */
export function translateZoom(
  { x, y, scale }: Zoom,
  offset: Point,
  frame: Frame
): Zoom {
  "worklet";
  const imageWidth =
    Math.min(frame.width, frame.height * frame.imageAspectRatio) * scale;
  const imageHeight = imageWidth / frame.imageAspectRatio;
  const maxX = Math.max(imageWidth - frame.width, 0) / 2;
  const maxY = Math.max(imageHeight - frame.height, 0) / 2;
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
  frame: Frame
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
