import { createHash } from 'node:crypto';

import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import { SIZE, createField, createNoise, sampleField } from './fields.mjs';

export const parseColor = hexColor => [
  ...Buffer.from(hexColor.slice(1), 'hex'),
];

/**
 * The image that a recipe's layers paint on. Its bedding is a rotated and folded coordinate
 * system that all layers share, so their features run the same way as they do in real rock.
 */
export class Slab {
  constructor(
    seed,
    { baseColor, beddingDegrees = 0, foldDistance = 20, foldRoughness = 0.45 },
  ) {
    const generator = xoroshiro128plus(
      createHash('sha256').update(seed).digest().readInt32BE(),
    );
    this.random = () => uniformFloat32(generator);
    this.pixels = new Float32Array(SIZE * SIZE * 3);
    this.paint(baseColor, () => 1);

    this.beddingAngle = (beddingDegrees * Math.PI) / 180;
    const cosine = Math.cos(this.beddingAngle);
    const sine = Math.sin(this.beddingAngle);
    const folds = this.createNoise(256, foldRoughness);
    this.alongBedding = createField((x, y) => x * cosine + y * sine);
    this.acrossBedding = createField(
      (x, y, index) => y * cosine - x * sine + folds[index] * foldDistance,
    );
  }

  /** Approximately normal, with mean 0 and standard deviation 1. */
  getRandomNormal() {
    return (this.random() + this.random() + this.random() - 1.5) * 2;
  }

  createNoise(scale, roughness) {
    return createNoise(this.random, scale, roughness);
  }

  /** Noise whose features are elongated by `stretch` along the bedding. */
  createBeddedNoise(scale, roughness, stretch) {
    const noise = this.createNoise(scale, roughness);
    return createField((x, y, index) =>
      sampleField(
        noise,
        this.alongBedding[index] / stretch,
        this.acrossBedding[index],
      ),
    );
  }

  blendPixel(index, color, opacity) {
    for (let channel = 0; channel < 3; channel++) {
      this.pixels[index * 3 + channel] +=
        (color[channel] - this.pixels[index * 3 + channel]) * opacity;
    }
  }

  paint(hexColor, getOpacity) {
    const color = parseColor(hexColor);
    for (let index = 0; index < SIZE * SIZE; index++) {
      this.blendPixel(index, color, getOpacity(index));
    }
  }

  /** Multiplies each pixel's brightness by `getFactor(index)`. */
  shade(getFactor) {
    for (let index = 0; index < SIZE * SIZE; index++) {
      const factor = getFactor(index);
      for (let channel = 0; channel < 3; channel++) {
        this.pixels[index * 3 + channel] *= factor;
      }
    }
  }
}
