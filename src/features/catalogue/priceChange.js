import { parseNumber } from '../../utils';

/** Converts the price sheet's values to the `amount` or `percent` of a bulk request. */
export const parsePriceChange = ({ direction, basis, size }) => ({
  [basis]: (direction === 'decrease' ? -1 : 1) * parseNumber(size),
});

/** Returns the price that the server will store. Works in integers to round as it does. */
export const applyPriceChange = (price, { amount = 0, percent = 0 }) => {
  const paise = Math.round(100 * price) + Math.round(100 * amount);
  return (
    Math.round((paise * (10_000 + Math.round(100 * percent))) / 10_000) / 100
  );
};
