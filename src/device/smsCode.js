import { Platform } from 'react-native';

const CODE_PATTERN = /\b\d{6}\b/;

export const smsCode = {
  /**
   * Reports the code of the next sign-in SMS through Android's SMS Retriever,
   * which handles one message: subscribe again for each send. iOS offers the
   * code through the keyboard instead.
   *
   * @param {(code: string) => void} listener
   * @returns {() => void} Unsubscribes.
   */
  subscribe: listener => {
    if (Platform.OS !== 'android') {
      return () => {};
    }
    // Importing this module throws on iOS, where it is not linked.
    const { addListener, getOtp } = require('react-native-otp-verify');
    const subscription = addListener(message => {
      const code = message?.match(CODE_PATTERN)?.[0];
      if (code) {
        listener(code);
      }
    });
    // Without Google Play services the retriever fails, and the user types.
    getOtp().catch(() => subscription.remove());
    return () => subscription.remove();
  },
};
