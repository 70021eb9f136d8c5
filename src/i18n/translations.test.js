import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import openApiDocument from '../../server/openapi.json';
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

describe('server errors', () => {
  const SOURCE_DIRECTORY = path.join(__dirname, '../../server/src');
  // Field codes are string literals, which the OpenAPI document does not list.
  const FIELD_CODE =
    /(?:(?:invalid_field|with_field)\([^,()]+,\s*|ValidationError::new\(|\bcode(?::| =) |_COUNT, )"([a-z_]+)"/g;

  const readFieldCodes = () =>
    readdirSync(SOURCE_DIRECTORY, { recursive: true })
      .filter(fileName => fileName.endsWith('.rs'))
      .map(fileName =>
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'),
      )
      .flatMap(source =>
        [...source.matchAll(FIELD_CODE)].map(match => match[1]),
      );
  const findUntranslated = codes => codes.filter(code => !en.errors[code]);

  test('every error code has a translation', () => {
    expect(
      findUntranslated(openApiDocument.components.schemas.ErrorCode.enum),
    ).toEqual([]);
  });

  test('every field code has a translation', () => {
    const fieldCodes = readFieldCodes();
    expect(fieldCodes).toContain('required');
    expect(findUntranslated(fieldCodes)).toEqual([]);
  });
});
