import { act, renderHook } from '@testing-library/react-native';
import { useCountdown } from './useCountdown';

const renderCountdown = seconds =>
  renderHook(useCountdown, { initialProps: Date.now() + seconds * 1000 })
    .result;

beforeEach(() => jest.useFakeTimers());

test('counts down each second', () => {
  const countdown = renderCountdown(30);
  act(() => jest.advanceTimersByTime(6000));
  expect(countdown.current).toBe(24);
});

test('counts the time during which timers were paused', () => {
  const countdown = renderCountdown(30);
  jest.setSystemTime(Date.now() + 60_000);
  act(() => jest.advanceTimersByTime(1000));
  expect(countdown.current).toBe(0);
});
