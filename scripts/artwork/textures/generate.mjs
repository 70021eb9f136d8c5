/** Renders the stone textures and their category tiles. Usage: generate.mjs [slug...] */
import sharp from 'sharp';

import { getStonePath, writeCategoryTile, writeJpeg } from '../images.mjs';
import { SIZE } from './fields.mjs';
import { COLORED_MARBLE_RECIPES } from './recipes/coloredMarbles.mjs';
import { GRANITE_RECIPES } from './recipes/granites.mjs';
import { METAMORPHIC_RECIPES } from './recipes/metamorphic.mjs';
import { SEDIMENTARY_RECIPES } from './recipes/sedimentary.mjs';
import { WHITE_MARBLE_RECIPES } from './recipes/whiteMarbles.mjs';
import { Slab } from './Slab.mjs';

const MAX_TEXTURE_KILOBYTES = 200;
const RECIPES = {
  ...WHITE_MARBLE_RECIPES,
  ...COLORED_MARBLE_RECIPES,
  ...GRANITE_RECIPES,
  ...SEDIMENTARY_RECIPES,
  ...METAMORPHIC_RECIPES,
};
const CATEGORY_IDS_BY_SLUG = {
  statuario: 'marble',
  'tan-brown': 'granite',
  teakwood: 'sandstone',
  'kota-blue': 'limestone',
  'indian-autumn': 'slate',
  'azul-blue': 'quartzite',
};

function renderTexture(slug) {
  const recipe = RECIPES[slug];
  if (!recipe) {
    throw new Error(`No recipe for slug=${slug}`);
  }
  const slab = new Slab(slug, recipe);
  recipe.layers.forEach(paintLayer => paintLayer(slab));
  return sharp(new Uint8ClampedArray(slab.pixels), {
    raw: { width: SIZE, height: SIZE, channels: 3 },
  });
}

const requestedSlugs = process.argv.slice(2);
for (const slug of requestedSlugs.length > 0
  ? requestedSlugs
  : Object.keys(RECIPES)) {
  const texture = renderTexture(slug);
  await writeJpeg(texture, getStonePath(slug), MAX_TEXTURE_KILOBYTES);
  if (slug in CATEGORY_IDS_BY_SLUG) {
    await writeCategoryTile(texture, CATEGORY_IDS_BY_SLUG[slug]);
  }
  console.log(`Rendered ${slug}.`);
}
