/** Composes the seed pictures for services: an icon on a teal medallion over a stone texture. */
import path from 'node:path';

import icons from '@mdi/js';
import sharp from 'sharp';

import { SEED_ASSET_DIRECTORY, getStonePath, writeJpeg } from './images.mjs';

const TEAL = '#143F45';
const GOLD = '#D4AF37';
const MAX_KILOBYTES = 90;

const SERVICES = [
  {
    id: 'accountants',
    icon: icons.mdiCalculatorVariantOutline,
    slug: 'makrana-white',
  },
  {
    id: 'labour-contractors',
    icon: icons.mdiAccountHardHatOutline,
    slug: 'dholpur-beige',
  },
  { id: 'transport', icon: icons.mdiTruckOutline, slug: 'kandla-grey' },
  { id: 'cranes', icon: icons.mdiCrane, slug: 'katni-beige' },
  { id: 'hand-cutters', icon: icons.mdiHammer, slug: 'jodhpur-pink' },
  { id: 'blade-cutting', icon: icons.mdiSawBlade, slug: 'carrara-grey' },
  { id: 'abrasives-tools', icon: icons.mdiTools, slug: 'classic-travertine' },
  { id: 'stone-processing', icon: icons.mdiFactory, slug: 'statuario' },
  { id: 'machinery-equipment', icon: icons.mdiExcavator, slug: 'silver-grey' },
  { id: 'other-services', icon: icons.mdiHandshakeOutline, slug: 'botticino' },
];

const createMedallion = iconPath =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">
    <filter id="shadow"><feGaussianBlur stdDeviation="14"/></filter>
    <circle cx="512" cy="524" r="270" opacity="0.3" filter="url(#shadow)"/>
    <circle cx="512" cy="512" r="270" fill="${TEAL}"/>
    <circle cx="512" cy="512" r="246" fill="none" stroke="${GOLD}" stroke-width="4"/>
    <path d="${iconPath}" fill="${GOLD}" transform="translate(512 512) scale(12) translate(-12 -12)"/>
  </svg>`);

for (const { id, icon, slug } of SERVICES) {
  const picture = sharp(getStonePath(slug)).composite([
    { input: createMedallion(icon) },
  ]);
  await writeJpeg(
    picture,
    path.join(SEED_ASSET_DIRECTORY, 'services', `${id}.jpg`),
    MAX_KILOBYTES,
  );
}
