import fc from 'fast-check';
import {
  CORNERS,
  dragCorner,
  findCorner,
  FULL_CROP,
  MIN_CROP_SIDE,
  moveCrop,
  resizeCrop,
} from './crop';

const TOLERANCE = 1e-9;
const SIZE = { width: 200, height: 100 };

const amount = fc.double({ min: -2, max: 2, noNaN: true });
const offset = fc.record({ x: amount, y: amount });
const edit = fc.oneof(
  offset.map(value => crop => moveCrop(crop, value)),
  amount.map(value => crop => resizeCrop(crop, value)),
  fc.tuple(fc.constantFrom(...CORNERS), offset).map(
    ([corner, value]) =>
      crop =>
        dragCorner(crop, corner, value),
  ),
);

test('any sequence of edits leaves a crop inside the image and above the minimum size', () => {
  fc.assert(
    fc.property(fc.array(edit), edits => {
      const { x, y, width, height } = edits.reduce(
        (crop, applyEdit) => applyEdit(crop),
        FULL_CROP,
      );
      expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width, y + height)).toBeLessThan(1 + TOLERANCE);
      expect(Math.min(width, height)).toBeGreaterThan(
        MIN_CROP_SIDE - TOLERANCE,
      );
    }),
    { seed: 1 },
  );
});

test('dragging a corner leaves the opposite corner where it is', () => {
  expect(dragCorner(FULL_CROP, CORNERS[0], { x: 0.25, y: 0.5 })).toEqual({
    x: 0.25,
    y: 0.5,
    width: 0.75,
    height: 0.5,
  });
});

test('resizing keeps the centre', () => {
  expect(resizeCrop(FULL_CROP, -0.5)).toEqual({
    x: 0.25,
    y: 0.25,
    width: 0.5,
    height: 0.5,
  });
});

test.each([
  [{ x: 190, y: 110 }, CORNERS[3]],
  [{ x: 100, y: 50 }, null],
])('a touch at %j selects the corner %j', (point, expectedCorner) => {
  expect(findCorner(FULL_CROP, point, SIZE, 30)).toBe(expectedCorner);
});
