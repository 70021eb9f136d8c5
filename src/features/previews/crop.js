import { clamp } from '../../utils';

/**
 * A part of an image, in fractions of its width and height.
 *
 * @typedef {{x: number, y: number, width: number, height: number}} Crop
 */

export const FULL_CROP = { x: 0, y: 0, width: 1, height: 1 };
export const MIN_CROP_SIDE = 0.1;

/** The edges that each handle moves. */
export const CORNERS = [
  { horizontal: 'start', vertical: 'start' },
  { horizontal: 'end', vertical: 'start' },
  { horizontal: 'start', vertical: 'end' },
  { horizontal: 'end', vertical: 'end' },
];

const getEdge = (start, length, edge) =>
  edge === 'start' ? start : start + length;

const dragEdge = (start, length, edge, offset) => {
  if (edge === 'end') {
    return [start, clamp(length + offset, MIN_CROP_SIDE, 1 - start)];
  }
  const newStart = clamp(
    start + offset,
    0,
    Math.max(0, start + length - MIN_CROP_SIDE),
  );
  return [newStart, start + length - newStart];
};

/** Returns the corner's position in points, on an image of `size`. */
export const getCornerPosition = (crop, corner, size) => ({
  x: getEdge(crop.x, crop.width, corner.horizontal) * size.width,
  y: getEdge(crop.y, crop.height, corner.vertical) * size.height,
});

/** Returns the corner nearest to `point`, or null if none is within `maxDistance` points. */
export const findCorner = (crop, point, size, maxDistance) => {
  const distances = CORNERS.map(corner => {
    const { x, y } = getCornerPosition(crop, corner, size);
    return Math.hypot(x - point.x, y - point.y);
  });
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance
    ? CORNERS[distances.indexOf(minDistance)]
    : null;
};

export const dragCorner = (crop, corner, offset) => {
  const [x, width] = dragEdge(crop.x, crop.width, corner.horizontal, offset.x);
  const [y, height] = dragEdge(crop.y, crop.height, corner.vertical, offset.y);
  return { x, y, width, height };
};

export const moveCrop = (crop, offset) => ({
  ...crop,
  x: clamp(crop.x + offset.x, 0, 1 - crop.width),
  y: clamp(crop.y + offset.y, 0, 1 - crop.height),
});

/** Adds `amount` to both sides, about the centre. */
export const resizeCrop = (crop, amount) => {
  const width = clamp(crop.width + amount, MIN_CROP_SIDE, 1);
  const height = clamp(crop.height + amount, MIN_CROP_SIDE, 1);
  return moveCrop(
    { ...crop, width, height },
    { x: (crop.width - width) / 2, y: (crop.height - height) / 2 },
  );
};
