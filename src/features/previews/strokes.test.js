import fc from 'fast-check';
import { extendStroke, MAX_POINT_COUNT, splitStroke } from './strokes';

const SIZE = { width: 300, height: 200 };
const createStroke = points => ({ mode: 'add', radius: 0.03, points });

test('a position outside the photo is moved to its edge', () => {
  expect(
    extendStroke(createStroke([]), { x: -20, y: 250 }, SIZE).points,
  ).toEqual([[0, 1]]);
});

test('a position close to the last point is dropped', () => {
  expect(
    extendStroke(createStroke([[0.5, 0.5]]), { x: 151, y: 100 }, SIZE).points,
  ).toHaveLength(1);
});

test('a split stroke keeps every segment within the point limit', () => {
  const countSegments = ({ points }) => points.length - 1;
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500 }), pointCount => {
      const stroke = createStroke(
        Array.from({ length: pointCount }, (_, index) => [index / 500, 0]),
      );
      const segmentCounts = splitStroke(stroke).map(countSegments);
      expect(Math.max(...segmentCounts)).toBeLessThan(MAX_POINT_COUNT);
      expect(segmentCounts.reduce((total, count) => total + count)).toBe(
        countSegments(stroke),
      );
    }),
    { seed: 1 },
  );
});
