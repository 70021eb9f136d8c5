import { formatDuration, formatRelativeTime } from './time';

const NOW = new Date(2027, 0, 11, 12, 0);

test.each([
  [new Date(2027, 0, 11, 12, 3), 'Just now'],
  [new Date(2027, 0, 11, 11, 55), '5 min ago'],
  [new Date(2027, 0, 11, 10, 0), '2 h ago'],
  [new Date(2027, 0, 10, 8, 0), 'Yesterday'],
  [new Date(2027, 0, 9, 23, 0), '2 days ago'],
  [new Date(2027, 0, 2), '2 Jan'],
  [new Date(2026, 11, 29), '29 Dec 2026'],
])('formats %p as %s', (date, expected) => {
  expect(formatRelativeTime(date.toISOString(), NOW)).toBe(expected);
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [3600, '1 hour'],
])('rounds %p seconds up to %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
