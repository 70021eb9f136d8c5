/** Compresses the output of blender/render.py into the app's and the server's assets. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import {
  APP_IMAGE_DIRECTORY,
  RENDER_DIRECTORY,
  SAMPLE_ROOM_DIRECTORY,
  SEED_ASSET_DIRECTORY,
  writeCategoryTile,
  writeJpeg,
  writeOutput,
} from './images.mjs';

const ROOM_IDS = ['living-room', 'bedroom', 'kitchen', 'lobby'];
const CATEGORY_IDS = [
  'tiles-cladding',
  'countertops',
  'blocks',
  'carvings-temples',
];
const MAX_KILOBYTES = { room: 150, product: 180, banner: 60 };

const openRender = sceneId =>
  sharp(path.join(RENDER_DIRECTORY, `${sceneId}.png`));

async function encodeRooms() {
  const cameras = {};
  for (const roomId of ROOM_IDS) {
    for (const outputDirectory of [
      path.join(APP_IMAGE_DIRECTORY, 'rooms'),
      SAMPLE_ROOM_DIRECTORY,
    ]) {
      await writeJpeg(
        openRender(roomId),
        path.join(outputDirectory, `${roomId}.jpg`),
        MAX_KILOBYTES.room,
      );
    }
    const mask = await openRender(`${roomId}_mask`)
      .toColourspace('b-w')
      .png({ compressionLevel: 9 })
      .toBuffer();
    await writeOutput(
      path.join(SAMPLE_ROOM_DIRECTORY, `${roomId}_mask.png`),
      mask,
    );
    cameras[roomId] = JSON.parse(
      await readFile(path.join(RENDER_DIRECTORY, `${roomId}.json`), 'utf8'),
    );
  }
  await writeOutput(
    path.join(SAMPLE_ROOM_DIRECTORY, 'cameras.json'),
    `${JSON.stringify(cameras, null, 2)}\n`,
  );
}

async function encodeProducts() {
  for (const categoryId of CATEGORY_IDS) {
    await writeCategoryTile(openRender(`${categoryId}-1`), categoryId);
    for (const sceneId of [`${categoryId}-1`, `${categoryId}-2`]) {
      await writeJpeg(
        openRender(sceneId),
        path.join(SEED_ASSET_DIRECTORY, 'products', `${sceneId}.jpg`),
        MAX_KILOBYTES.product,
      );
    }
  }
}

await encodeRooms();
await encodeProducts();
await writeJpeg(
  openRender('banner'),
  path.join(APP_IMAGE_DIRECTORY, 'visualizer_banner.jpg'),
  MAX_KILOBYTES.banner,
);
