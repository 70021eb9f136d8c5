import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const COORDINATES = { latitude: 18.52, longitude: 73.86 };
const REFUSALS = Platform.select({
  android: [
    ['denied', 'denied'],
    ['never_ask_again', 'blocked'],
  ],
  ios: [
    ['denied', 'blocked'],
    ['restricted', 'blocked'],
    ['disabled', 'unavailable'],
  ],
});

const requestPermission = Platform.select({
  android: () => jest.spyOn(PermissionsAndroid, 'request'),
  ios: () => Geolocation.requestAuthorization,
})();

beforeEach(() => {
  requestPermission.mockReset().mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: COORDINATES }),
  );
});

test('returns the coordinates when permission is granted', async () => {
  expect(await location.getCurrentPosition()).toEqual({
    status: 'granted',
    ...COORDINATES,
  });
});

test.each(REFUSALS)(
  'the permission result %s is %s',
  async (result, status) => {
    requestPermission.mockResolvedValue(result);
    expect(await location.getCurrentPosition()).toEqual({ status });
  },
);

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'unavailable', 3],
])('the position error %s is %s', async (errorName, status, code) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code }),
  );
  expect(await location.getCurrentPosition()).toEqual({ status });
});

test('shouldPrompt: false requests no permission', async () => {
  await location.getCurrentPosition({ shouldPrompt: false });
  expect(requestPermission).not.toHaveBeenCalled();
});
