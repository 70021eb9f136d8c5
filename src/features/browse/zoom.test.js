import {
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  panTransform,
  zoomTransform,
} from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const FOCAL_POINT = { x: 300, y: 200 };

test('keeps the content under the focal point stationary', () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 2, FOCAL_POINT, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test('limits the scale to MAX_SCALE', () => {
  expect(
    zoomTransform(IDENTITY_TRANSFORM, 50, FOCAL_POINT, VIEWPORT).scale,
  ).toBe(MAX_SCALE);
});

test('recentres the image when it is fully zoomed out', () => {
  expect(
    zoomTransform({ scale: 3, x: 150, y: -90 }, 0.1, FOCAL_POINT, VIEWPORT),
  ).toEqual({ scale: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test('stops a pan at the edge of the image', () => {
  expect(
    panTransform({ scale: 2, x: 0, y: 0 }, { x: 900, y: -50 }, VIEWPORT),
  ).toEqual({ scale: 2, x: 200, y: -50 });
});
