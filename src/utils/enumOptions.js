import { STONE_COLORS, stoneSwatches } from '../constants';
import { i18n } from '../i18n';

/** The label under `enums.<enumName>`, or null without a `value`. */
export const getEnumLabel = (enumName, value) =>
  value ? i18n.t(`enums.${enumName}.${value}`) : null;

export const getEnumOptions = (enumName, values) =>
  values.map(value => ({ value, label: getEnumLabel(enumName, value) }));

export const getColorOptions = () =>
  getEnumOptions('color', STONE_COLORS).map(option => ({
    ...option,
    swatch: stoneSwatches[option.value],
  }));
