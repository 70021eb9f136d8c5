import { act, renderHook } from '@testing-library/react-native';
import { useSearchText } from './useSearchText';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const typeAndWait = (result, text, delayMs) => {
  act(() => result.current.changeText(text));
  act(() => jest.advanceTimersByTime(delayMs));
};

test('the query follows the text 300 ms after the last keystroke', () => {
  const { result } = renderHook(useSearchText);

  typeAndWait(result, 'ko', 299);
  typeAndWait(result, ' kota  blue ', 299);
  expect(result.current.queryText).toBeNull();

  act(() => jest.advanceTimersByTime(1));
  expect(result.current.queryText).toBe('kota blue');
});

test('one character is not a query', () => {
  const { result } = renderHook(useSearchText);

  typeAndWait(result, 'k ', 300);

  expect(result.current.queryText).toBeNull();
});

test('clearing the text clears the query at once', () => {
  const { result } = renderHook(useSearchText);
  act(() => {
    result.current.submitText('kota');
  });

  typeAndWait(result, '', 0);

  expect(result.current.queryText).toBeNull();
});
