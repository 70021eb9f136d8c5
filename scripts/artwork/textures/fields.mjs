/** A field is a SIZE x SIZE Float32Array in row-major order that wraps at its edges. */
/* eslint-disable no-bitwise */

export const SIZE = 1024;
const INDEX_MASK = SIZE - 1;

export const clampUnit = value => Math.min(1, Math.max(0, value));
export const createEmptyField = () => new Float32Array(SIZE * SIZE);

/** Rises smoothly from 0 to 1 as `value` goes from `threshold - softness` to `threshold + softness`. */
export function smoothStep(value, threshold, softness) {
  const position = clampUnit((value - threshold) / (2 * softness) + 0.5);
  return position * position * (3 - 2 * position);
}

export function createField(getValue) {
  const field = createEmptyField();
  for (let y = 0, index = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++, index++) {
      field[index] = getValue(x, y, index);
    }
  }
  return field;
}

export function sampleField(field, x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const left = column & INDEX_MASK;
  const right = (column + 1) & INDEX_MASK;
  const top = (row & INDEX_MASK) * SIZE;
  const bottom = ((row + 1) & INDEX_MASK) * SIZE;
  const upper =
    field[top + left] + (field[top + right] - field[top + left]) * (x - column);
  const lower =
    field[bottom + left] +
    (field[bottom + right] - field[bottom + left]) * (x - column);
  return upper + (lower - upper) * (y - row);
}

/** Doubles the resolution of a square grid by quadratic B-spline subdivision. */
function subdivideGrid(grid, size) {
  const result = new Float32Array(size * size * 4);
  for (let y = 0, index = 0; y < size * 2; y++) {
    const nearRow = (y >> 1) * size;
    const farRow = (((y >> 1) + (y & 1 ? 1 : -1)) & (size - 1)) * size;
    for (let x = 0; x < size * 2; x++, index++) {
      const near = x >> 1;
      const far = (near + (x & 1 ? 1 : -1)) & (size - 1);
      result[index] =
        (9 * grid[nearRow + near] +
          3 * (grid[nearRow + far] + grid[farRow + near]) +
          grid[farRow + far]) /
        16;
    }
  }
  return result;
}

function standardizeField(field) {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < field.length; index++) {
    sum += field[index];
    squareSum += field[index] * field[index];
  }
  const mean = sum / field.length;
  const deviation = Math.sqrt(squareSum / field.length - mean * mean);
  for (let index = 0; index < field.length; index++) {
    field[index] = (field[index] - mean) / deviation;
  }
  return field;
}

/**
 * Fractal noise with mean 0 and standard deviation 1. `scale`, a power of two, is the size of the
 * largest features in pixels; `roughness` is the amplitude ratio of successive octaves.
 */
export function createNoise(random, scale, roughness) {
  let size = SIZE / scale;
  let grid = new Float32Array(size * size);
  for (let amplitude = 1; ; amplitude *= roughness, size *= 2) {
    for (let index = 0; index < grid.length; index++) {
      grid[index] += (random() - 0.5) * amplitude;
    }
    if (size === SIZE) {
      return standardizeField(grid);
    }
    grid = subdivideGrid(grid, size);
  }
}

/** Displaces `field` by fractal noise; `distance` is the standard deviation in pixels. */
export function distortField(random, field, { scale, roughness, distance }) {
  const offsetX = createNoise(random, scale, roughness);
  const offsetY = createNoise(random, scale, roughness);
  const reflect = position =>
    SIZE - 1 - Math.abs(SIZE - 1 - Math.abs(position));
  return createField((x, y, index) =>
    sampleField(
      field,
      reflect(x + offsetX[index] * distance),
      reflect(y + offsetY[index] * distance),
    ),
  );
}

/** Blurs each row with an exponential kernel and transposes the result. */
function blurRowsTransposed(field, radius) {
  const result = createEmptyField();
  const row = new Float32Array(SIZE);
  for (let y = 0; y < SIZE; y++) {
    let value = field[y * SIZE];
    for (let x = 0; x < SIZE; x++) {
      value += (field[y * SIZE + x] - value) / radius;
      row[x] = value;
    }
    for (let x = SIZE - 1; x >= 0; x--) {
      value += (row[x] - value) / radius;
      result[x * SIZE + y] = value;
    }
  }
  return result;
}

export const blurField = (field, radius) =>
  blurRowsTransposed(blurRowsTransposed(field, radius), radius);

/** Draws an antialiased disc, keeping the larger of the old and new value in each pixel. */
export function drawDisc(field, centerX, centerY, radius, opacity) {
  const extent = radius * 1.25 + 1;
  const peak = opacity * Math.min(1, radius * 1.6);
  for (
    let y = Math.max(0, Math.ceil(centerY - extent));
    y < Math.min(SIZE, centerY + extent);
    y++
  ) {
    for (
      let x = Math.max(0, Math.ceil(centerX - extent));
      x < Math.min(SIZE, centerX + extent);
      x++
    ) {
      const distance = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
      const coverage =
        peak * clampUnit((extent - distance) / (1.2 + radius * 0.5));
      field[y * SIZE + x] = Math.max(field[y * SIZE + x], coverage);
    }
  }
}
