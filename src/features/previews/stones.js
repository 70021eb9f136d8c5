import { v4 as createUuid } from 'uuid';
import { STONE_CATEGORIES } from '../../constants';
import { i18n } from '../../i18n';

/**
 * A stone on offer: a product, a photo that is not uploaded yet, or an earlier upload.
 *
 * @typedef {object} Stone
 * @property {string} id
 * @property {string} thumbnailUrl
 * @property {object} [listing] An item of GET /listings.
 * @property {import('../../device/mediaPicker').PickedFile} [file]
 * @property {string} [imageKey] For a product, absent means its cover.
 * @property {import('./crop').Crop} [crop] Absent means the whole image.
 */

export const FLOORING_CATEGORIES = [...STONE_CATEGORIES, 'tiles-cladding'];

export const isFlooring = listing =>
  FLOORING_CATEGORIES.includes(listing.categoryId);

/** `listing` is an item of GET /listings, or the response of GET /listings/{id}. */
export const createListingStone = listing => ({
  id: listing.id,
  thumbnailUrl: listing.thumbnailUrl ?? listing.images[0].thumbnailUrl,
  listing,
});

export const createPickedStone = file => ({
  id: createUuid(),
  thumbnailUrl: file.uri,
  file,
});

export const getPreviewStone = preview => ({
  id: preview.sourceListingId ?? preview.textureImageKey,
  thumbnailUrl: preview.textureThumbnailUrl,
  listing: preview.sourceListing,
  imageKey: preview.textureImageKey,
  isUnlisted: Boolean(preview.sourceListingId) && !preview.sourceListing,
});

export const getStoneTitle = ({ listing, isUnlisted }) =>
  listing?.title ??
  i18n.t(isUnlisted ? 'visualizer.stone.unlisted' : 'visualizer.stone.own');

/** Keeps the first stone of each id. */
export const deduplicateStones = stones =>
  stones.filter(
    (stone, index) => stones.findIndex(({ id }) => id === stone.id) === index,
  );
