import { STONE_CATEGORIES } from '../../constants';
import { parseNumber } from '../../utils';
import { createStoredItem, getMediaKeys } from '../media/mediaItems';

const NUMBER_FIELDS = [
  'priceMin',
  'priceMax',
  'gstPercent',
  'thicknessMm',
  'stockSqft',
];
const STONE_FIELDS = [
  'stoneType',
  'finish',
  'color',
  'thicknessMm',
  'stockSqft',
];
const FORM_FIELDS_BY_API_FIELD = { imageKeys: 'images', videoKeys: 'videos' };

export const DEFAULT_PRICE_UNITS = { product: 'sqft', service: 'job' };

const mapFields = (names, getValue) =>
  Object.fromEntries(names.map(name => [name, getValue(name)]));

export const createEmptyValues = firm => {
  const kind = firm.type === 'service_provider' ? 'service' : 'product';
  return {
    ...mapFields(NUMBER_FIELDS, () => ''),
    kind,
    title: '',
    categoryId: null,
    stoneType: null,
    finish: null,
    color: null,
    priceUnit: DEFAULT_PRICE_UNITS[kind],
    minOrder: '',
    city: firm.city,
    description: '',
    specs: [],
    images: [],
    videos: [],
    isPublished: false,
  };
};

/** Converts a response of GET /listings/{id} to form values. */
export const convertListingToValues = listing => ({
  ...mapFields(NUMBER_FIELDS, name => String(listing[name] ?? '')),
  ...mapFields(
    [
      'kind',
      'title',
      'categoryId',
      'stoneType',
      'finish',
      'color',
      'city',
      'description',
      'specs',
    ],
    name => listing[name],
  ),
  priceUnit: listing.priceUnit ?? DEFAULT_PRICE_UNITS[listing.kind],
  minOrder: listing.minOrder ?? '',
  images: listing.images.map(createStoredItem),
  videos: listing.videos.map(createStoredItem),
  isPublished: listing.status === 'published',
});

/** Returns the values of a similar lot. Each lot looks different, so it gets its own media. */
export const createDuplicateValues = listing => ({
  ...convertListingToValues(listing),
  images: [],
  videos: [],
  isPublished: false,
});

/** Converts form values to a request body without `status`. An unreadable number becomes NaN. */
export const convertValuesToContent = values => ({
  ...mapFields(NUMBER_FIELDS, name => parseNumber(values[name])),
  ...mapFields(['title', 'description', 'minOrder'], name =>
    values[name].trim(),
  ),
  ...mapFields(
    ['categoryId', 'finish', 'color', 'priceUnit', 'city'],
    name => values[name],
  ),
  stoneType: STONE_CATEGORIES.includes(values.categoryId)
    ? values.categoryId
    : values.stoneType,
  ...(values.kind === 'service' && mapFields(STONE_FIELDS, () => null)),
  specs: values.specs
    .map(({ key, value }) => ({ key: key.trim(), value: value.trim() }))
    .filter(({ key, value }) => key || value),
  imageKeys: getMediaKeys(values.images),
  videoKeys: getMediaKeys(values.videos),
});

/** Returns whether `content` is worth sending unvalidated. JSON would turn NaN into null. */
export const canAutosave = content =>
  Boolean(content.title && content.categoryId) &&
  !NUMBER_FIELDS.some(name => Number.isNaN(content[name]));

export const getChanges = (baseValues, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues[name]),
    ),
  );

/** Applies `changes`, taking the URLs of stored files from `baseValues`: signed ones expire. */
export const applyChanges = (baseValues, changes) => {
  const values = { ...baseValues, ...changes };
  const refreshItems = name =>
    values[name].map(
      item => baseValues[name].find(({ key }) => key === item.key) ?? item,
    );
  return { ...values, ...mapFields(['images', 'videos'], refreshItems) };
};

/** Renames the `fields` of an API error to the form's field names. */
export const convertErrorFields = error => ({
  ...error,
  fields: Object.fromEntries(
    Object.entries(error.fields ?? {}).map(([name, code]) => [
      FORM_FIELDS_BY_API_FIELD[name] ?? name,
      code,
    ]),
  ),
});

/** Builds what GET /listings/{id} would return for `values`, with local files for new media. */
export const createPreviewListing = (values, firm) => {
  const content = convertValuesToContent(values);
  const describeItem = item => ({ url: item.file?.uri ?? item.url });
  return {
    ...content,
    ...mapFields(NUMBER_FIELDS, name =>
      Number.isNaN(content[name]) ? null : content[name],
    ),
    kind: values.kind,
    images: values.images.map(describeItem),
    videos: values.videos.map(describeItem),
    firm: { ...firm, name: firm.approvedName ?? firm.name },
  };
};
