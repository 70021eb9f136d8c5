import {
  FINISHES,
  FIRM_TYPES,
  GST_STATE_CODES,
  PRICE_UNITS,
  PRODUCT_CATEGORIES,
  SERVICE_CATEGORIES,
  STONE_COLORS,
  STONE_TYPES,
} from '../constants';
import * as en from './en';
import * as hi from './hi';

const flattenEntries = (node, prefix) =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenEntries(value, `${prefix}.${key}`),
  );

const getPlaceholdersByKey = (messages, area) =>
  Object.fromEntries(
    flattenEntries(messages, area).map(([key, text]) => [
      key,
      (text.match(/{{.+?}}/g) ?? []).sort(),
    ]),
  );

test('English and Hindi register the same areas', () => {
  expect(Object.keys(hi).sort()).toEqual(Object.keys(en).sort());
});

test.each(Object.keys(en))(
  '%s has the same keys and placeholders in both languages',
  area => {
    expect(getPlaceholdersByKey(hi[area], area)).toEqual(
      getPlaceholdersByKey(en[area], area),
    );
  },
);

test.each([
  ['category', [...PRODUCT_CATEGORIES, ...SERVICE_CATEGORIES]],
  ['stoneType', STONE_TYPES],
  ['finish', FINISHES],
  ['color', STONE_COLORS],
  ['unit', PRICE_UNITS],
  ['unitPlural', PRICE_UNITS],
  ['firmType', FIRM_TYPES],
  ['state', GST_STATE_CODES],
])('every %s value has a label', (enumName, values) => {
  expect(Object.keys(en.enums[enumName]).sort()).toEqual([...values].sort());
});
