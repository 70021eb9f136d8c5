import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const PERMISSION_DENIED_ERROR_CODE = 1;

const POSITION_OPTIONS = {
  accuracy: { android: 'low', ios: 'threeKilometers' },
  // The fused provider crashes against play-services-location 21.
  forceLocationManager: true,
  maximumAge: 10 * 60_000,
  timeout: 15_000,
};

const ANDROID_STATUSES = {
  granted: 'granted',
  denied: 'denied',
  never_ask_again: 'blocked',
};

// iOS prompts only once, so every refusal is permanent.
const IOS_STATUSES = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'unavailable',
};

const requestPermission = async () => {
  if (Platform.OS === 'ios') {
    return IOS_STATUSES[await Geolocation.requestAuthorization('whenInUse')];
  }
  const { ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  return ANDROID_STATUSES[
    await PermissionsAndroid.request(ACCESS_COARSE_LOCATION)
  ];
};

const readPosition = () =>
  new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'granted', latitude, longitude }),
      ({ code }) =>
        resolve({
          status:
            code === PERMISSION_DENIED_ERROR_CODE ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS,
    );
  });

export const location = {
  /**
   * Reads the approximate position. Never rejects. `blocked` means that only the
   * system settings (`Linking.openSettings`) can grant the permission.
   *
   * @param {{shouldPrompt?: boolean}} [options] With `shouldPrompt: false`, only
   *   a permission that was granted earlier is used.
   * @returns {Promise<{status: 'granted', latitude: number, longitude: number}
   *   | {status: 'denied' | 'blocked' | 'unavailable'}>}
   */
  getCurrentPosition: async ({ shouldPrompt = true } = {}) => {
    const status = shouldPrompt ? await requestPermission() : 'granted';
    return status === 'granted' ? readPosition() : { status };
  },
};
