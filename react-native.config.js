module.exports = {
  dependencies: {
    // The SMS Retriever exists only on Android.
    'react-native-otp-verify': { platforms: { ios: null } },
  },
};
