import { INITIAL_ZOOM, scaleZoom, translateZoom } from "./zoom";

const FRAME = { width: 400, height: 800, imageAspectRatio: 0.8 };

it("keeps the content under the focal point in place", () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 100, y: 400 }, FRAME)).toEqual({
    x: 100,
    y: 0,
    scale: 2
  });
});

it("does not shrink the image below the frame", () => {
  expect(scaleZoom(INITIAL_ZOOM, 0.5, { x: 0, y: 0 }, FRAME).scale).toBe(1);
});

it("stops a drag at the image's edge", () => {
  expect(
    translateZoom({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, FRAME)
  ).toEqual({ x: 200, y: -100, scale: 2 });
});
