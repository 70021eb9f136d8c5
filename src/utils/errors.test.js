import { i18n } from '../i18n';
import { getErrorMessage, getFieldErrorMessage } from './errors';

const UNKNOWN_CONFLICT = {
  status: 409,
  code: 'added_later',
  message: 'This lot is reserved.',
};

afterEach(() => i18n.changeLanguage('en'));

test('translates a known code', () => {
  expect(getErrorMessage({ status: 0, code: 'network' })).toBe(
    i18n.t('errors.network'),
  );
});

test("uses the server's message for an unknown code in English", () => {
  expect(getErrorMessage(UNKNOWN_CONFLICT)).toBe('This lot is reserved.');
});

test('shows no English server message in Hindi', async () => {
  await i18n.changeLanguage('hi');
  expect(getErrorMessage(UNKNOWN_CONFLICT)).toBe(i18n.t('errors.unknown'));
});

test("hides an exception's message", () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    i18n.t('errors.unknown'),
  );
});

test('appends the delay from retryAfterSeconds', () => {
  expect(getErrorMessage({ status: 429, retryAfterSeconds: 700 })).toMatch(
    /Try again in 12 minutes\.$/,
  );
});

test('falls back to a generic message for an unknown field code', () => {
  expect(getFieldErrorMessage('added_later')).toBe(i18n.t('errors.invalid'));
});
