import { i18n } from '../i18n';
import { formatNumber } from './numbers';

const paiseFormat = new Intl.NumberFormat('en-IN', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const formatAmount = amount =>
  Number.isInteger(amount) ? formatNumber(amount) : paiseFormat.format(amount);

/** "₹1,55,760" or "₹85.50". */
export const formatRupees = amount => `₹${formatAmount(amount)}`;

/** "₹180–240", "₹145", or null when both bounds are missing. */
export const formatPriceRange = (priceMin, priceMax) => {
  const lowerBound = priceMin ?? priceMax ?? null;
  const upperBound = priceMax ?? lowerBound;
  if (lowerBound === null) {
    return null;
  }
  return lowerBound === upperBound
    ? formatRupees(lowerBound)
    : `${formatRupees(lowerBound)}–${formatAmount(upperBound)}`;
};

/** "/ sq ft". */
export const formatPriceUnit = unit => `/ ${i18n.t(`enums.unit.${unit}`)}`;

/** "₹180–240 / sq ft", or "Price on request". */
export const formatPrice = ({ priceMin, priceMax, priceUnit }) => {
  const range = formatPriceRange(priceMin, priceMax);
  if (range === null) {
    return i18n.t('common.priceOnRequest');
  }
  return priceUnit ? `${range} ${formatPriceUnit(priceUnit)}` : range;
};

/** "1,320 sq ft" or "3 tons". */
export const formatQuantity = (quantity, unit) => {
  const enumName = quantity === 1 ? 'unit' : 'unitPlural';
  return `${formatNumber(quantity)} ${i18n.t(`enums.${enumName}.${unit}`)}`;
};

/** "18 mm". */
export const formatThickness = thicknessMm =>
  i18n.t('common.thickness', { thickness: formatNumber(thicknessMm) });
