import { act, renderHook } from '@testing-library/react-native';
import { useIsOnline } from './useIsOnline';
import { isTransientError, useOutbox } from './useOutbox';

jest.mock('./useIsOnline');

beforeEach(() => {
  jest.useFakeTimers();
  useIsOnline.mockReturnValue(true);
});
afterEach(() => jest.useRealTimers());

const renderOutbox = send =>
  renderHook(entry => useOutbox(entry, send), { initialProps: 'first' });
const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

test('sends nothing while offline', () => {
  useIsOnline.mockReturnValue(false);
  const send = jest.fn();
  renderOutbox(send);
  expect(send).not.toHaveBeenCalled();
});

test('holds a new entry while another is being sent', () => {
  const send = jest.fn(() => new Promise(() => {}));
  renderOutbox(send).rerender('second');
  expect(send.mock.calls).toEqual([['first']]);
});

test('retries a failed entry after 30 seconds', async () => {
  const send = jest.fn().mockResolvedValue(false);
  renderOutbox(send);
  await advanceTime(0);
  await advanceTime(29000);
  expect(send).toHaveBeenCalledTimes(1);
  await advanceTime(1000);
  expect(send).toHaveBeenCalledTimes(2);
});

test.each([
  [0, true],
  [404, false],
  [429, true],
  [503, true],
])('isTransientError for status %i is %s', (status, expected) => {
  expect(isTransientError({ status })).toBe(expected);
});
