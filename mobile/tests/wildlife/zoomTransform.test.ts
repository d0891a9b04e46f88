import { applyPan, applyZoom, getContainedSize } from "@/wildlife/zoomTransform";

const layout = { viewport: { width: 400, height: 700 }, picture: { width: 400, height: 300 } };

it("fits a tall picture to the height of the viewport", () => {
  expect(getContainedSize({ width: 400, height: 600 }, 0.5)).toEqual({ width: 300, height: 600 });
});

it("keeps the point under the fingers still while zooming", () => {
  expect(applyZoom({ scale: 1, x: 0, y: 0 }, 3, { x: 100, y: 20 }, layout)).toEqual({
    scale: 3,
    x: -200,
    y: -40,
  });
});

it("stops at a scale of 4", () => {
  expect(applyZoom({ scale: 3, x: 0, y: 0 }, 2, { x: 0, y: 0 }, layout).scale).toBe(4);
});

it("centres the picture again when fully zoomed out", () => {
  expect(applyZoom({ scale: 3, x: 300, y: 90 }, 0.1, { x: 0, y: 0 }, layout)).toEqual({
    scale: 1,
    x: 0,
    y: 0,
  });
});

it("stops a drag at the edge of the picture", () => {
  expect(applyPan({ scale: 2, x: 0, y: 0 }, { x: 500, y: 500 }, layout)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
});
