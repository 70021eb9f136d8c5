/** Discrete particles: interlocking crystals, breccia fragments, flecks and pores. */
import {
  SIZE,
  clampUnit,
  createEmptyField,
  distortField,
  drawDisc,
  smoothStep,
} from '../fields.mjs';
import { parseColor } from '../Slab.mjs';

const GRID_SIZE = 512;
const wrapCell = coordinate =>
  ((coordinate % GRID_SIZE) + GRID_SIZE) % GRID_SIZE;

/** Calls `visitPixel(index, cellId, edgeDistance)` for each pixel of a ragged Voronoi diagram. */
function visitCells(slab, { size, stretch, raggedness }, visitPixel) {
  const sites = Float32Array.from(
    { length: GRID_SIZE * GRID_SIZE * 2 },
    slab.random,
  );
  const noiseScale = 2 ** Math.round(Math.log2(Math.max(4, size)));
  const offsetU = slab.createNoise(noiseScale, 0.62);
  const offsetV = slab.createNoise(noiseScale, 0.62);
  for (let index = 0; index < SIZE * SIZE; index++) {
    const u =
      slab.alongBedding[index] / (size * stretch) + offsetU[index] * raggedness;
    const v = slab.acrossBedding[index] / size + offsetV[index] * raggedness;
    let nearest = Infinity;
    let secondNearest = Infinity;
    let nearestId = 0;
    for (let row = Math.floor(v) - 1; row <= v + 1; row++) {
      const rowStart = wrapCell(row) * GRID_SIZE;
      for (let column = Math.floor(u) - 1; column <= u + 1; column++) {
        const cellId = rowStart + wrapCell(column);
        const distance =
          (column + sites[cellId * 2] - u) ** 2 +
          (row + sites[cellId * 2 + 1] - v) ** 2;
        secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
        if (distance < nearest) {
          nearest = distance;
          nearestId = cellId;
        }
      }
    }
    visitPixel(
      index,
      nearestId,
      ((Math.sqrt(secondNearest) - Math.sqrt(nearest)) * size) / 2,
    );
  }
}

/**
 * Crystals of about `size` pixels that cover a `share` of the slab. `clustering` gathers them into
 * drifts of `clusterScale` pixels.
 */
export const createCrystals =
  (
    colors,
    {
      size,
      share = 1,
      opacity = 1,
      stretch = 1.2,
      raggedness = 0.24,
      clustering = 0.1,
      clusterScale = 64,
    },
  ) =>
  slab => {
    const palette = colors.map(parseColor);
    const density = slab.createBeddedNoise(clusterScale, 0.65, stretch * 1.3);
    const crystals = new Map();
    const createCrystal = index => {
      const brightness = 1 + slab.getRandomNormal() * 0.035;
      return {
        color: palette[Math.floor(slab.random() * palette.length)].map(
          value => value * brightness,
        ),
        opacity:
          slab.random() < share + density[index] * clustering
            ? opacity * (0.6 + slab.random() * 0.4)
            : 0,
      };
    };
    visitCells(
      slab,
      { size, stretch, raggedness },
      (index, cellId, edgeDistance) => {
        if (!crystals.has(cellId)) {
          crystals.set(cellId, createCrystal(index));
        }
        const crystal = crystals.get(cellId);
        slab.blendPixel(
          index,
          crystal.color,
          crystal.opacity * clampUnit(0.55 + edgeDistance * 0.6),
        );
      },
    );
  };

/** Angular fragments that differ in brightness by `contrast`, cemented by broken seams of `color`. */
export const createBreccia =
  (
    color,
    opacity,
    { size, width = 1.2, stretch = 1.7, contrast = 0.02, raggedness = 0.11 },
  ) =>
  slab => {
    const seams = createEmptyField();
    const brightness = createEmptyField();
    const seamNoise = slab.createNoise(128, 0.72);
    const tones = Array.from({ length: 997 }, () => slab.getRandomNormal());
    visitCells(
      slab,
      { size, stretch, raggedness },
      (index, cellId, edgeDistance) => {
        const seamWidth = width * Math.exp(seamNoise[index] * 0.6);
        const profile =
          0.7 * Math.exp(-((edgeDistance / seamWidth) ** 2)) +
          0.3 * Math.exp(-edgeDistance / (seamWidth * 4));
        seams[index] = profile * smoothStep(seamNoise[index], 0.1, 1.1);
        brightness[index] = 1 + tones[cellId % tones.length] * contrast;
      },
    );
    slab.shade(index => brightness[index]);
    slab.paint(color, index => opacity * seams[index]);
  };

/** Small inclusions or pores. With `layering` near 1 they occur only in certain beds. */
export const createFlecks =
  (color, opacity, { count, radius = 1.2, elongation = 1, layering = 0 }) =>
  slab => {
    const coverage = createEmptyField();
    const beds = slab.createBeddedNoise(32, 0.6, 14);
    for (let fleckIndex = 0; fleckIndex < count; fleckIndex++) {
      const x = Math.floor(slab.random() * SIZE);
      const y = Math.floor(slab.random() * SIZE);
      if (
        slab.random() <
        layering * smoothStep(-beds[y * SIZE + x], -0.9, 0.4)
      ) {
        continue;
      }
      const fleckRadius = radius * Math.exp(slab.getRandomNormal() * 0.5);
      const fleckOpacity = 0.3 + slab.random() * 0.7;
      const angle = layering > 0 ? slab.beddingAngle : slab.random() * Math.PI;
      const length = fleckRadius * elongation * (0.3 + slab.random() * 1.4);
      for (let step = 0; step < length; step++) {
        const stepRadius = fleckRadius * (1 - Math.abs(step / length - 0.4));
        drawDisc(
          coverage,
          x + step * Math.cos(angle),
          y + step * Math.sin(angle),
          stepRadius,
          fleckOpacity,
        );
      }
    }
    const flecks = distortField(slab.random, coverage, {
      scale: 8,
      roughness: 0.7,
      distance: radius * 0.6,
    });
    slab.paint(color, index => opacity * flecks[index]);
  };
