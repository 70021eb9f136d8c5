import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  /** @param {string} text */
  copyText: async text => Clipboard.setString(text),
};
