import { clamp } from '../../utils';

export const MAX_SCALE = 5;
export const IDENTITY_TRANSFORM = { scale: 1, x: 0, y: 0 };

/** Moves `transform` by `offset`, without exposing the space outside `viewport`. */
export const panTransform = ({ scale, x, y }, offset, viewport) => {
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return {
    scale,
    x: clamp(x + offset.x, -maxX, maxX),
    y: clamp(y + offset.y, -maxY, maxY),
  };
};

/** Scales `transform` by `factor` and keeps the content under `focalPoint` stationary. */
export const zoomTransform = (transform, factor, focalPoint, viewport) => {
  const scale = clamp(transform.scale * factor, 1, MAX_SCALE);
  const shrinkRatio = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - viewport.width / 2 - transform.x) * shrinkRatio,
    y: (focalPoint.y - viewport.height / 2 - transform.y) * shrinkRatio,
  };
  return panTransform({ ...transform, scale }, offset, viewport);
};
