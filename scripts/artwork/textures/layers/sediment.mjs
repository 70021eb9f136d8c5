/** Continuous colour variation. Each export creates a layer: a function that paints on a Slab. */
import {
  SIZE,
  blurField,
  createEmptyField,
  distortField,
  sampleField,
  smoothStep,
} from '../fields.mjs';
import { parseColor } from '../Slab.mjs';

/** Translucent patches. `threshold` and `softness` are in standard deviations of the noise. */
export const createClouds =
  (
    color,
    opacity,
    {
      scale = 128,
      roughness = 0.72,
      stretch = 1.5,
      threshold = 0.6,
      softness = 1.4,
    } = {},
  ) =>
  slab => {
    const noise = distortField(
      slab.random,
      slab.createBeddedNoise(scale, roughness, stretch),
      { scale: 32, roughness: 0.62, distance: 4 / Math.sqrt(stretch) },
    );
    slab.paint(
      color,
      index => opacity * smoothStep(noise[index], threshold, softness),
    );
  };

function createBeds(slab, colors, thickness) {
  const beds = [];
  while (beds.length < SIZE * 4) {
    const color = parseColor(colors[Math.floor(slab.random() * colors.length)]);
    const rowCount = Math.ceil(
      thickness * Math.exp(slab.getRandomNormal() * 0.9),
    );
    const peakOpacity = 0.45 + slab.random() * 0.55;
    for (let row = 0; row < rowCount; row++) {
      const position = (row + 0.5) / rowCount;
      beds.push({
        color,
        opacity:
          peakOpacity * Math.min(1, position * 8) * (1 - position) ** 0.6,
      });
    }
  }
  return beds;
}

/** Graded beds, each with a sharp base and a fading top. `thickness` is the median in pixels. */
export const createStrata =
  (colors, opacity, { thickness = 14, raggedness = 1.5 } = {}) =>
  slab => {
    const beds = createBeds(slab, colors, thickness);
    const swelling = slab.createBeddedNoise(64, 0.5, 5);
    const edgeNoise = slab.createBeddedNoise(16, 0.8, 2);
    const fading = slab.createBeddedNoise(32, 0.75, 8);
    for (let index = 0; index < SIZE * SIZE; index++) {
      const depth =
        SIZE * 2 +
        slab.acrossBedding[index] +
        swelling[index] * 5 +
        edgeNoise[index] * raggedness;
      const bed = beds[Math.round(depth)];
      slab.blendPixel(
        index,
        bed.color,
        opacity * bed.opacity * smoothStep(fading[index], -0.9, 2),
      );
    }
  };

/** Fine brightness variation; `contrast` is its relative standard deviation. */
export const createGrain =
  (contrast, scale = 4) =>
  slab => {
    const noise = slab.createNoise(scale, 0.85);
    slab.shade(index => 1 + noise[index] * contrast);
  };

/** Raises the surface by one level wherever a noise field crosses zero, as overlapping flakes do. */
function createFlakeLevels(slab, flakeCount, stretch) {
  const levels = createEmptyField();
  for (let flakeIndex = 0; flakeIndex < flakeCount; flakeIndex++) {
    const outline = slab.createBeddedNoise(128, 0.52, stretch);
    const thickness = slab.createNoise(128, 0.55);
    for (let index = 0; index < levels.length; index++) {
      levels[index] +=
        smoothStep(outline[index], 0, 0.035) *
        smoothStep(thickness[index], 0.1, 1.2);
    }
  }
  return levels;
}

/** A split face lit from the upper left: flakes over a gentle undulation. */
export const createCleft =
  (depth, { stretch = 2, flakeCount = 5 } = {}) =>
  slab => {
    const levels = createFlakeLevels(slab, flakeCount, stretch);
    const softLevels = blurField(levels, 6);
    const undulation = slab.createBeddedNoise(128, 0.55, stretch);
    const getSlope = (field, index) => {
      const x = Math.max(2, index % SIZE);
      const y = Math.max(2, Math.floor(index / SIZE));
      return sampleField(field, x, y) - sampleField(field, x - 1.2, y - 2);
    };
    slab.shade(index => {
      const slope =
        getSlope(levels, index) * 1.3 +
        getSlope(softLevels, index) * 3 +
        getSlope(undulation, index) * 2;
      return (
        1 + depth * (Math.tanh(slope) + (levels[index] - flakeCount / 4) * 0.16)
      );
    });
  };
