/** Mineral-filled fractures, traced as branching random walks. */
import {
  SIZE,
  blurField,
  clampUnit,
  createEmptyField,
  distortField,
  drawDisc,
  smoothStep,
} from '../fields.mjs';

const MAX_BRANCH_DEPTH = 3;
const KINK_PROBABILITY = 0.022;

/** A branch either splits off at an angle, or is a strand that runs beside its parent. */
function createBranch(slab, parent, position) {
  const isStrand = slab.random() < 0.5;
  const deflection =
    (slab.random() < 0.5 ? -1 : 1) *
    (isStrand ? 0.12 * slab.random() : 0.3 + slab.random() * 0.8);
  return {
    ...parent,
    ...position,
    heading: parent.heading + deflection + (slab.random() < 0.3 ? Math.PI : 0),
    length: parent.length * (0.1 + slab.random() * 0.3),
    radius: parent.radius * (0.2 + slab.random() * 0.35),
    opacity: parent.opacity * (0.65 + slab.random() * 0.35),
    depth: parent.depth + 1,
  };
}

function traceVein(slab, coverage, vein) {
  let { x, y } = vein;
  let deviation = 0;
  let targetLogWidth = 0;
  let logWidth = 0;
  for (let step = 0; step < vein.length; step++) {
    if (slab.random() < KINK_PROBABILITY) {
      deviation = slab.getRandomNormal() * vein.jaggedness;
    }
    if (slab.random() < 0.03) {
      targetLogWidth = slab.getRandomNormal() * 0.85;
    }
    logWidth += (targetLogWidth - logWidth) * 0.035;
    x += Math.cos(vein.heading + deviation);
    y += Math.sin(vein.heading + deviation);

    const progress = step / vein.length;
    const taper = Math.min(
      1,
      (1 - progress) * 2.5,
      vein.depth > 0 ? 1 : progress * 5,
    );
    const opacity = vein.opacity * clampUnit(0.85 + logWidth * 0.35);
    drawDisc(coverage, x, y, vein.radius * Math.exp(logWidth) * taper, opacity);
    if (
      vein.depth < MAX_BRANCH_DEPTH &&
      slab.random() < vein.branchProbability
    ) {
      traceVein(slab, coverage, createBranch(slab, vein, { x, y }));
    }
  }
}

/** Spreads the veins evenly across the bedding, so that no part of the slab is left bare. */
function traceVeins(
  slab,
  { count, width, length, spread, turn, jaggedness, branchProbability },
) {
  const coverage = createEmptyField();
  for (let veinIndex = 0; veinIndex < count; veinIndex++) {
    const angle = slab.beddingAngle + turn;
    const across = ((veinIndex + slab.random()) / count - 0.5) * SIZE * 1.2;
    const along = (slab.random() - 0.5) * Math.max(300, SIZE * 1.4 - length);
    const heading =
      angle +
      slab.getRandomNormal() * spread +
      (slab.random() < 0.5 ? Math.PI : 0);
    const veinLength = length * (0.7 + slab.random() * 0.6);
    traceVein(slab, coverage, {
      x:
        SIZE / 2 +
        along * Math.cos(angle) -
        across * Math.sin(angle) -
        (Math.cos(heading) * veinLength) / 2,
      y:
        SIZE / 2 +
        along * Math.sin(angle) +
        across * Math.cos(angle) -
        (Math.sin(heading) * veinLength) / 2,
      heading,
      length: veinLength,
      radius: (width / 2) * (0.45 + slab.random()),
      opacity: 0.55 + slab.random() * 0.45,
      depth: 0,
      jaggedness,
      branchProbability,
    });
  }
  return coverage;
}

const DEFAULT_OPTIONS = {
  count: 6,
  width: 2,
  length: 1100,
  spread: 0.3,
  turn: 0,
  jaggedness: 0.38,
  branchProbability: 0.007,
  halo: 0.5,
  mottling: 0.5,
};

/**
 * `width` and `length` are in pixels; `spread`, `turn` and `jaggedness` in radians. `halo` is the
 * strength of the stain around a vein, and `mottling` how unevenly the vein is filled.
 */
export const createVeins = (color, opacity, overrides) => slab => {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const { width, halo, mottling } = options;
  const coverage = distortField(slab.random, traceVeins(slab, options), {
    scale: 32,
    roughness: 0.66,
    distance: 2.2 + width * 0.14,
  });
  const stain = distortField(slab.random, blurField(coverage, 7 + width), {
    scale: 64,
    roughness: 0.76,
    distance: 9,
  });
  const filling = slab.createBeddedNoise(32, 0.86, 1.6);
  slab.paint(
    color,
    index =>
      opacity * halo * clampUnit(stain[index] * (1.6 + filling[index] * 0.6)),
  );
  slab.paint(
    color,
    index =>
      opacity *
      coverage[index] *
      (1 - mottling * smoothStep(filling[index], 0.1, 1.5)),
  );
};
