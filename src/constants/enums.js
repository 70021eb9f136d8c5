// Values of the API's enumerations. Their labels are in i18n/*/enums.json.

/** Product categories whose id is also their `stoneType`. */
export const STONE_CATEGORIES = [
  'marble',
  'granite',
  'sandstone',
  'limestone',
  'slate',
  'quartzite',
];

export const PRODUCT_CATEGORIES = [
  ...STONE_CATEGORIES,
  'tiles-cladding',
  'countertops',
  'blocks',
  'carvings-temples',
];

export const SERVICE_CATEGORIES = [
  'accountants',
  'labour-contractors',
  'transport',
  'cranes',
  'hand-cutters',
  'blade-cutting',
  'abrasives-tools',
  'stone-processing',
  'machinery-equipment',
  'other-services',
];

export const STONE_TYPES = [...STONE_CATEGORIES, 'other'];

export const FINISHES = [
  'polished',
  'honed',
  'leather',
  'lapato',
  'flamed',
  'brushed',
  'sandblasted',
  'natural',
];

export const STONE_COLORS = [
  'white',
  'black',
  'grey',
  'beige',
  'brown',
  'red',
  'pink',
  'yellow',
  'green',
  'blue',
  'multicolor',
];

export const PRICE_UNITS = [
  'sqft',
  'ton',
  'piece',
  'hour',
  'job',
  'running_ft',
  'trip',
  'day',
];

export const FIRM_TYPES = [
  'manufacturer',
  'supplier',
  'trader',
  'service_provider',
];

export const REPORT_REASONS = [
  'inaccurate',
  'inappropriate',
  'misleading',
  'policy_violation',
  'other',
];

export const GST_STATE_CODES =
  '01 02 03 04 05 06 07 08 09 10 11 12 13 14 15 16 17 18 19 20 21 22 23 24 26 27 29 30 31 32 33 34 35 36 37 38 97'.split(
    ' ',
  );
