export * from './CategoryTile';
export * from './FirmCard';
export * from './ListingRow';
export * from './ProductCard';
export * from './VerifiedChip';
export * from './VerifiedFirmName';
export * from './categoryArtwork';
