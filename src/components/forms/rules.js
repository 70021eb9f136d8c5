import { i18n } from '../../i18n';
import {
  countCharacters,
  formatNumber,
  getFieldErrorMessage,
  getSelectedValues,
  parseNumber,
} from '../../utils';

const describeLimit = (key, limit) =>
  i18n.t(`common.form.${key}`, { limit: formatNumber(limit) });

const checkBlank = required => (required ? i18n.t('errors.required') : true);

/**
 * Creates react-hook-form rules for text, which is trimmed and counted in characters.
 * `validate(text, formValues)` runs last, on non-blank text, and returns true or a message.
 */
export const createTextRules = ({
  required = false,
  minLength = 0,
  maxLength = Infinity,
  validate,
} = {}) => ({
  validate: (value, formValues) => {
    const text = (value ?? '').trim();
    const characterCount = countCharacters(text);
    if (characterCount === 0) {
      return checkBlank(required);
    }
    if (characterCount < minLength) {
      return describeLimit('minLength', minLength);
    }
    if (characterCount > maxLength) {
      return describeLimit('maxLength', maxLength);
    }
    return validate?.(text, formValues) ?? true;
  },
});

/** Creates rules for a NumberField. `validate(number, formValues)` receives the parsed number. */
export const createNumberRules = ({
  required = false,
  min = 0,
  max = Infinity,
  maxDecimals = 2,
  validate,
} = {}) => ({
  validate: (value, formValues) => {
    const number = parseNumber(value);
    if (number === null) {
      return checkBlank(required);
    }
    if (!Number.isFinite(number)) {
      return i18n.t('common.form.notNumber');
    }
    if (number < min) {
      return describeLimit('min', min);
    }
    if (number > max) {
      return describeLimit('max', max);
    }
    if (Number(number.toFixed(maxDecimals)) !== number) {
      return maxDecimals === 0
        ? i18n.t('common.form.notInteger')
        : describeLimit('maxDecimals', maxDecimals);
    }
    return validate?.(number, formValues) ?? true;
  },
});

/** Rules for a choice field that needs a value, or at least one value. */
export const REQUIRED_CHOICE_RULES = {
  validate: value =>
    getSelectedValues(value).length > 0 || i18n.t('errors.required'),
};

/** Creates a `validate` function from a parser that returns `{error}` with a field code. */
export const createParseValidator = parse => text => {
  const { error } = parse(text);
  return error ? getFieldErrorMessage(error) : true;
};
