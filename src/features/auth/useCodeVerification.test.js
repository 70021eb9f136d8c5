import { act, renderHook } from '@testing-library/react-native';
import { useCodeVerification } from './useCodeVerification';

jest.mock('../../components/providers/DeviceContext', () => ({
  useDevice: () => ({ smsCode: { subscribe: () => () => {} } }),
}));
jest.mock('../../store', () => ({
  useSendCodeMutation: () => [jest.fn(), {}],
  useVerifyCodeMutation: () => [jest.fn(), {}],
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('resending unlocks after the delay that the server gave', () => {
  const { result } = renderHook(() =>
    useCodeVerification({ phone: '+919876543210', resendAfterSeconds: 30 }),
  );

  act(() => jest.advanceTimersByTime(29_000));
  expect(result.current.resendWaitSeconds).toBe(1);
  act(() => jest.advanceTimersByTime(1000));
  expect(result.current.resendWaitSeconds).toBe(0);
});
