import { i18n } from '../i18n';

/** Builds `{value, label}` options from the labels under `enums.<enumName>`. */
export const getEnumOptions = (enumName, values) =>
  values.map(value => ({ value, label: i18n.t(`enums.${enumName}.${value}`) }));
