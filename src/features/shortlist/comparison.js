import { i18n } from '../../i18n';
import { formatQuantity, formatThickness, getEnumLabel } from '../../utils';
import { getCityName } from '../city/cities';

const FORMATTERS_BY_LABEL_KEY = {
  'shortlist.seller': listing => listing.firm.name,
  'listing.stoneType': listing => getEnumLabel('stoneType', listing.stoneType),
  'listing.finish': listing => getEnumLabel('finish', listing.finish),
  'listing.thickness': listing =>
    listing.thicknessMm && formatThickness(listing.thicknessMm),
  'listing.color': listing => getEnumLabel('color', listing.color),
  'listing.stock': ({ stockSqft }) =>
    Number.isFinite(stockSqft) && formatQuantity(stockSqft, 'sqft'),
  'shortlist.minOrder': listing => listing.minOrder,
  'shortlist.gst': ({ gstPercent }) =>
    Number.isFinite(gstPercent) && `${gstPercent}%`,
  'listing.location': listing => getCityName(listing.city),
};

const buildSpecificationRows = listings => {
  const rowsByKey = new Map();
  listings.forEach((listing, index) =>
    listing.specs.forEach(({ key, value }) => {
      const rowKey = key.toLowerCase();
      if (!rowsByKey.has(rowKey)) {
        rowsByKey.set(rowKey, { label: key, values: listings.map(() => null) });
      }
      rowsByKey.get(rowKey).values[index] = value;
    }),
  );
  return [...rowsByKey.values()];
};

/** Returns `{label, values}` rows with one value or null per listing, omitting rows without any. */
export const buildComparisonRows = listings =>
  [
    ...Object.entries(FORMATTERS_BY_LABEL_KEY).map(
      ([labelKey, formatValue]) => ({
        label: i18n.t(labelKey),
        values: listings.map(listing => formatValue(listing) || null),
      }),
    ),
    ...buildSpecificationRows(listings),
  ].filter(row => row.values.some(Boolean));

/** Returns the one listing with the lowest starting price, or null for a tie or mixed units. */
export const findCheapestListing = listings => {
  const [cheapest, ...others] = listings
    .filter(listing => Number.isFinite(listing.priceMin))
    .sort((first, second) => first.priceMin - second.priceMin);
  const isCheaperThan = other =>
    other.priceUnit === cheapest.priceUnit &&
    other.priceMin > cheapest.priceMin;
  return others.length > 0 && others.every(isCheaperThan) ? cheapest : null;
};
