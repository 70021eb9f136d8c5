/** Continuous colour variation. Each export creates a layer: a function that paints on a Slab. */
import { SIZE, distortField, sampleField, smoothStep } from '../fields.mjs';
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

/** A split face lit from the upper left: flakes of random thickness over a gentle undulation. */
export const createCleft =
  (depth, { stretch = 2.5, flakeCount = 2.2, roughness = 0.58 } = {}) =>
  slab => {
    const flakes = slab.createBeddedNoise(256, roughness, stretch);
    const undulation = slab.createBeddedNoise(64, 0.56, stretch);
    const stepHeights = slab.createNoise(128, 0.55);
    const levelTones = Array.from({ length: 64 }, () => slab.getRandomNormal());
    const levels = flakes.map(value => value * flakeCount + 32);
    const terraces = levels.map(
      level => Math.floor(level) + smoothStep(level % 1, 0.94, 0.06),
    );
    const getSlope = (field, index) => {
      const x = Math.max(2, index % SIZE);
      const y = Math.max(2, Math.floor(index / SIZE));
      return sampleField(field, x, y) - sampleField(field, x - 1.2, y - 2);
    };
    slab.shade(index => {
      const stepSlope =
        getSlope(terraces, index) * smoothStep(stepHeights[index], -0.2, 1.4);
      const slope = stepSlope * 0.75 + getSlope(undulation, index) * 0.75;
      return (
        1 +
        depth *
          (Math.tanh(slope) + levelTones[Math.floor(levels[index])] * 0.07)
      );
    });
  };
