import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('the state %j is reported as isOnline = %s', (state, expected) => {
  NetInfo.addEventListener.mockImplementation(handleState =>
    handleState(state),
  );
  const listener = jest.fn();

  createConnectivity('https://api.example').subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("probes the API's health route", () => {
  createConnectivity('https://api.example');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://api.example/health',
  );
});
