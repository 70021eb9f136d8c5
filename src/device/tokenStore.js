import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'com.shila.app.token';

export const tokenStore = {
  /**
   * Resolves to null if there is no token or it cannot be decrypted, as after
   * a reset of the Android keystore.
   *
   * @returns {Promise<string | null>}
   */
  readToken: () =>
    getGenericPassword({ service }).then(
      credentials => (credentials ? credentials.password : null),
      () => null,
    ),

  /** @param {string} token */
  writeToken: token =>
    setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),

  deleteToken: () => resetGenericPassword({ service }),
};
