import { normalizeDigits } from '../../utils/numbers';

const COUNTRY_CODE = '+91';
const SEPARATORS = /[^\p{L}\p{N}+]/gu;
const FOREIGN_PREFIX = /^(?:\+|00)(?!91)[1-9]/;
// The prefix is optional and the ten digits are not, so "9123456780" keeps its 91.
const INDIAN_NUMBER = /^(?:(?:\+|00|0)?91)?0?([1-9]\d{9})$/;
const MOBILE_NUMBER = /^\+91[6-9]/;

/**
 * @typedef {{phone: string, error?: undefined} | {phone?: undefined,
 *   error: 'required' | 'phone_invalid' | 'phone_not_indian' | 'phone_not_mobile'}} PhoneResult
 *   `phone` is in E.164 form. `error` is translated under `errors.<code>`.
 */

/**
 * Parses an Indian mobile or landline number as people type or paste it.
 *
 * @returns {PhoneResult}
 */
export const parsePhoneNumber = input => {
  const text = normalizeDigits(input.normalize('NFKC')).replace(SEPARATORS, '');
  if (text === '') {
    return { error: 'required' };
  }
  if (FOREIGN_PREFIX.test(text)) {
    return { error: 'phone_not_indian' };
  }
  const nationalNumber = text.match(INDIAN_NUMBER)?.[1];
  return nationalNumber
    ? { phone: `${COUNTRY_CODE}${nationalNumber}` }
    : { error: 'phone_invalid' };
};

/**
 * Parses a number that can receive SMS and WhatsApp messages.
 *
 * @returns {PhoneResult}
 */
export const parseMobileNumber = input => {
  const result = parsePhoneNumber(input);
  return result.phone && !MOBILE_NUMBER.test(result.phone)
    ? { error: 'phone_not_mobile' }
    : result;
};

/** Formats "+919876543210" as "+91 98765 43210". A landline is not grouped. */
export const formatPhoneNumber = phone =>
  MOBILE_NUMBER.test(phone)
    ? phone.replace(/^\+91(\d{5})/, '+91 $1 ')
    : phone.replace(/^\+91/, '+91 ');
