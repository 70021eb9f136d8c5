import { i18n } from '../i18n';
import { formatDuration } from './time';

const FALLBACK_CODES_BY_STATUS = {
  401: 'not_signed_in',
  403: 'forbidden',
  404: 'not_found',
  413: 'payload_too_large',
  422: 'validation_failed',
  429: 'rate_limited',
};

const translateCode = code =>
  code && i18n.exists(`errors.${code}`) ? i18n.t(`errors.${code}`) : null;

const describeError = ({ status, code, message }) => {
  const translation = translateCode(code);
  if (translation) {
    return translation;
  }
  if (status >= 500) {
    return i18n.t('errors.internal_error');
  }
  // The server's message is English. Without a status, it is an exception's.
  if (status >= 400 && message && i18n.language === 'en') {
    return message;
  }
  return i18n.t(`errors.${FALLBACK_CODES_BY_STATUS[status] ?? 'unknown'}`);
};

/** Converts an API error `{status, code, message, retryAfterSeconds}` to user text. */
export const getErrorMessage = error => {
  const description = describeError(error ?? {});
  if (!error?.retryAfterSeconds) {
    return description;
  }
  const duration = formatDuration(error.retryAfterSeconds);
  return `${description} ${i18n.t('common.retryAfter', { duration })}`;
};

/** Converts one code of an API error's `fields` to user text. */
export const getFieldErrorMessage = code =>
  translateCode(code) ?? i18n.t('errors.invalid');
