export const DEFAULT_WASTAGE_PERCENT = 10;

const SQUARE_METRES_PER_SQFT = 0.09290304;
const DEFAULT_DENSITY_KG_PER_M3 = 2600;
const DENSITIES_KG_PER_M3 = {
  marble: 2700,
  granite: 2750,
  sandstone: 2300,
  limestone: 2500,
  slate: 2800,
  quartzite: 2650,
};

export const canEstimateCost = listing =>
  listing.kind === 'product' &&
  listing.priceUnit === 'sqft' &&
  listing.priceMin > 0;

// Integer hundredths avoid float error, which would round 1,200 × 1.1 up to 1,321.
const addWastage = (areaSqft, wastagePercent) =>
  Math.ceil(
    (Math.round(areaSqft * 100) * Math.round((100 + wastagePercent) * 100)) /
      1e6,
  );

const calculateCost = (quantitySqft, price, gstPercent) => {
  const subtotal = Math.round(quantitySqft * price);
  const gst = Math.round((subtotal * gstPercent) / 100);
  return { subtotal, gst, total: subtotal + gst };
};

const estimateWeightKg = (quantitySqft, { thicknessMm, stoneType }) => {
  const density = DENSITIES_KG_PER_M3[stoneType] ?? DEFAULT_DENSITY_KG_PER_M3;
  return thicknessMm
    ? (quantitySqft * SQUARE_METRES_PER_SQFT * thicknessMm * density) / 1000
    : null;
};

/**
 * Estimates an order of a per-sq-ft listing. `min` and `max` are the costs in whole rupees at
 * each end of its price range. `weightKg` is null when the listing has no thickness.
 */
export const estimateCost = (listing, { areaSqft, wastagePercent }) => {
  const quantitySqft = addWastage(areaSqft, wastagePercent);
  const gstPercent = listing.gstPercent ?? 0;
  return {
    quantitySqft,
    min: calculateCost(quantitySqft, listing.priceMin, gstPercent),
    max: calculateCost(
      quantitySqft,
      listing.priceMax ?? listing.priceMin,
      gstPercent,
    ),
    weightKg: estimateWeightKg(quantitySqft, listing),
  };
};
