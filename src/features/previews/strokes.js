import { clamp } from '../../utils';

/**
 * One drag of the brush. `radius` is a fraction of the image's width, and `points` are
 * `[x, y]` fractions of its width and height.
 *
 * @typedef {{mode: 'add' | 'remove', radius: number, points: number[][]}} Stroke
 */

// These limits match the server's.
export const MAX_STROKE_COUNT = 60;
export const MAX_POINT_COUNT = 100;

export const BRUSH_RADII = { small: 0.012, medium: 0.03, large: 0.06 };

/** Strokes across fixed parts of the photo, for users who cannot drag. */
export const AREA_POINTS = {
  bottomLeft: [
    [0.08, 0.9],
    [0.28, 0.9],
  ],
  bottomCenter: [
    [0.4, 0.9],
    [0.6, 0.9],
  ],
  bottomRight: [
    [0.72, 0.9],
    [0.92, 0.9],
  ],
  middleLeft: [
    [0.08, 0.68],
    [0.28, 0.68],
  ],
  middleCenter: [
    [0.4, 0.68],
    [0.6, 0.68],
  ],
  middleRight: [
    [0.72, 0.68],
    [0.92, 0.68],
  ],
};

const roundFraction = fraction =>
  Math.round(clamp(fraction, 0, 1) * 1000) / 1000;

/** Appends `position`, in points on an image of `size`, unless it is close to the last point. */
export const extendStroke = (stroke, position, size) => {
  const point = [
    roundFraction(position.x / size.width),
    roundFraction(position.y / size.height),
  ];
  const lastPoint = stroke.points[stroke.points.length - 1];
  const isClose =
    lastPoint &&
    Math.hypot(point[0] - lastPoint[0], point[1] - lastPoint[1]) <
      stroke.radius / 3;
  return isClose ? stroke : { ...stroke, points: [...stroke.points, point] };
};

/** Splits a long drag into connected strokes of at most MAX_POINT_COUNT points. */
export const splitStroke = stroke =>
  stroke.points.length <= MAX_POINT_COUNT
    ? [stroke]
    : [
        { ...stroke, points: stroke.points.slice(0, MAX_POINT_COUNT) },
        ...splitStroke({
          ...stroke,
          points: stroke.points.slice(MAX_POINT_COUNT - 1),
        }),
      ];

/** Returns SVG path data. The first point is repeated, so that a tap draws a dot. */
export const buildStrokePath = ({ points }, size) =>
  `M${[points[0], ...points].map(([x, y]) => `${x * size.width} ${y * size.height}`).join('L')}`;
