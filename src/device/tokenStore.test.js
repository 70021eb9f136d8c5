import { getGenericPassword } from 'react-native-keychain';
import { tokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => ({ getGenericPassword: jest.fn() }));

test('reads the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'token', password: 'abc' });
  expect(await tokenStore.readToken()).toBe('abc');
});

test('reads null from an empty keychain', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await tokenStore.readToken()).toBeNull();
});

test('reads null when the token cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValue(new Error('E_CRYPTO_FAILED'));
  expect(await tokenStore.readToken()).toBeNull();
});
