import { STONE_CATEGORIES } from '../../constants';
import { i18n } from '../../i18n';
import {
  formatNumber,
  formatPriceRange,
  formatRupees,
  formatThickness,
  getEnumLabel,
  parseNumber,
} from '../../utils';

export const SORTS = ['newest', 'price_asc', 'price_desc'];

const EMPTY_RANGE = { min: '', max: '' };

/** The filter form's values. Range bounds are held as typed. */
export const EMPTY_FILTERS = {
  category: null,
  stoneType: null,
  color: null,
  finish: null,
  thickness: EMPTY_RANGE,
  price: EMPTY_RANGE,
};

const ENUM_FILTER_NAMES = ['category', 'stoneType', 'color', 'finish'];

const parseRange = range => ({
  min: parseNumber(range.min),
  max: parseNumber(range.max),
});

/** A stone category already determines the stone type. */
export const hasStoneTypeFilter = category =>
  !STONE_CATEGORIES.includes(category);

const removeInapplicableFilters = filters =>
  hasStoneTypeFilter(filters.category)
    ? filters
    : { ...filters, stoneType: null };

const formatRangeParam = range => {
  const { min, max } = parseRange(range);
  return min === null && max === null ? undefined : `${min ?? ''}-${max ?? ''}`;
};

/** Converts `filters` to query parameters of GET /listings. */
export const getFilterParams = filters => {
  const applicableFilters = removeInapplicableFilters(filters);
  return {
    ...Object.fromEntries(
      ENUM_FILTER_NAMES.map(name => [
        name,
        applicableFilters[name] ?? undefined,
      ]),
    ),
    thickness: formatRangeParam(filters.thickness),
    price: formatRangeParam(filters.price),
  };
};

const formatThicknessRange = (min, max) =>
  min === max
    ? formatThickness(max)
    : `${formatNumber(min)}–${formatThickness(max)}`;

const formatRangeLabel = (range, formatBound, formatBounds) => {
  const { min, max } = parseRange(range);
  if (min === null) {
    return max === null
      ? null
      : i18n.t('products.atMost', { value: formatBound(max) });
  }
  return max === null
    ? i18n.t('products.atLeast', { value: formatBound(min) })
    : formatBounds(min, max);
};

/** Returns `{name, label}` for each filter that restricts the list. */
export const getActiveFilters = filters => {
  const applicableFilters = removeInapplicableFilters(filters);
  return [
    ...ENUM_FILTER_NAMES.map(name => ({
      name,
      label: getEnumLabel(name, applicableFilters[name]),
    })),
    {
      name: 'thickness',
      label: formatRangeLabel(
        filters.thickness,
        formatThickness,
        formatThicknessRange,
      ),
    },
    {
      name: 'price',
      label: formatRangeLabel(filters.price, formatRupees, formatPriceRange),
    },
  ].filter(filter => filter.label);
};
