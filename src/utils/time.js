import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { i18n } from '../i18n';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;
const MAX_RELATIVE_DAYS = 6;

/** "29 Dec", with the year when it differs from the year of `now`. */
export const formatDate = (timestamp, now = new Date()) => {
  const date = new Date(timestamp);
  return date.toLocaleDateString(`${i18n.language}-IN`, {
    day: 'numeric',
    month: 'short',
    ...(date.getFullYear() !== now.getFullYear() && { year: 'numeric' }),
  });
};

/** "5 min ago", "Yesterday", or the date after MAX_RELATIVE_DAYS. Hermes has no Intl.RelativeTimeFormat. */
export const formatRelativeTime = (timestamp, now = new Date()) => {
  const date = new Date(timestamp);
  const seconds = (now - date) / 1000;
  if (seconds < MINUTE_SECONDS) {
    return i18n.t('common.time.now');
  }
  if (seconds < HOUR_SECONDS) {
    return i18n.t('common.time.minutesAgo', {
      count: Math.floor(seconds / MINUTE_SECONDS),
    });
  }
  if (seconds < DAY_SECONDS) {
    return i18n.t('common.time.hoursAgo', {
      count: Math.floor(seconds / HOUR_SECONDS),
    });
  }
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount <= 1) {
    return i18n.t('common.time.yesterday');
  }
  return dayCount <= MAX_RELATIVE_DAYS
    ? i18n.t('common.time.daysAgo', { count: dayCount })
    : formatDate(date, now);
};

/** "45 seconds", "12 minutes" or "3 hours", rounded up. */
export const formatDuration = seconds => {
  if (seconds < MINUTE_SECONDS) {
    return i18n.t('common.time.seconds', { count: Math.ceil(seconds) });
  }
  if (seconds < HOUR_SECONDS) {
    return i18n.t('common.time.minutes', {
      count: Math.ceil(seconds / MINUTE_SECONDS),
    });
  }
  return i18n.t('common.time.hours', {
    count: Math.ceil(seconds / HOUR_SECONDS),
  });
};
