import { Platform } from 'react-native';
import { addListener, getOtp } from 'react-native-otp-verify';
import { smsCode } from './smsCode';

jest.mock('react-native-otp-verify', () => ({
  addListener: jest.fn(),
  getOtp: jest.fn(),
}));

const subscription = { remove: jest.fn() };

const subscribeOn = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  const listener = jest.fn();
  smsCode.subscribe(listener);
  return listener;
};

const receiveMessage = message => addListener.mock.lastCall[0](message);

beforeEach(() => {
  jest.clearAllMocks();
  addListener.mockReturnValue(subscription);
  getOtp.mockResolvedValue(true);
});

test('reports the code of an SMS on Android', () => {
  const listener = subscribeOn('android');
  receiveMessage(
    '042817 is your Shila code. It expires in 5 minutes.\nFA+9qCX9VSu',
  );
  expect(listener).toHaveBeenCalledWith('042817');
});

test("ignores the retriever's timeout message", () => {
  const listener = subscribeOn('android');
  receiveMessage('Timeout Error.');
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribes when Google Play services is unavailable', async () => {
  getOtp.mockRejectedValue(new Error('API_UNAVAILABLE'));
  subscribeOn('android');
  await new Promise(setImmediate);
  expect(subscription.remove).toHaveBeenCalled();
});

test('does not use the retriever on iOS', () => {
  subscribeOn('ios');
  expect(getOtp).not.toHaveBeenCalled();
});
