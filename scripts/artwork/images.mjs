/** Output paths and size-limited JPEG encoding, shared by the artwork generators. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const REPOSITORY_ROOT = fileURLToPath(new URL('../..', import.meta.url));
const JPEG_QUALITIES = [92, 86, 80, 72, 64, 56, 48, 40, 32];

export const APP_IMAGE_DIRECTORY = path.join(
  REPOSITORY_ROOT,
  'src/assets/images',
);
export const SEED_ASSET_DIRECTORY = path.join(
  REPOSITORY_ROOT,
  'server/dev/assets',
);
export const STONE_DIRECTORY = path.join(SEED_ASSET_DIRECTORY, 'stones');
export const SAMPLE_ROOM_DIRECTORY = path.join(
  REPOSITORY_ROOT,
  'server/data/sample_rooms',
);
export const RENDER_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/renders');

export const getStonePath = slug => path.join(STONE_DIRECTORY, `${slug}.jpg`);

export async function writeOutput(outputPath, contents) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, contents);
}

/** Writes the sharp `image` at the highest quality that fits in `maxKilobytes`. */
export async function writeJpeg(image, outputPath, maxKilobytes) {
  for (const quality of JPEG_QUALITIES) {
    const encodedImage = await image
      .clone()
      .jpeg({ quality, quantisationTable: 3 })
      .toBuffer();
    if (encodedImage.length <= maxKilobytes * 1000) {
      return writeOutput(outputPath, encodedImage);
    }
  }
  throw new Error(
    `${outputPath} exceeds maxKilobytes=${maxKilobytes} at every quality`,
  );
}

export function writeCategoryTile(image, categoryId) {
  const outputPath = path.join(
    APP_IMAGE_DIRECTORY,
    'categories',
    `${categoryId}.jpg`,
  );
  return writeJpeg(image.resize(360, 240), outputPath, 25);
}
