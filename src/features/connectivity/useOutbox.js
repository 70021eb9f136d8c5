import { useEffect, useState } from 'react';
import { useIsOnline } from './useIsOnline';

const RETRY_DELAY_MS = 30000;

/** True for an API error after which the same request may succeed. */
export const isTransientError = error =>
  error !== undefined &&
  !(error.status >= 400 && error.status < 500 && error.status !== 429);

/**
 * Calls `send(entry)` while online, one call at a time, for as long as `entry` is set. `send`
 * resolves to true after it has removed the entry from its queue, or to false for a later retry.
 */
export const useOutbox = (entry, send) => {
  const isOnline = useIsOnline();
  const [status, setStatus] = useState('idle');

  useEffect(() => {
    if (entry && isOnline && status === 'idle') {
      setStatus('sending');
      send(entry).then(isSettled => setStatus(isSettled ? 'idle' : 'failed'));
    }
  }, [entry, isOnline, send, status]);

  useEffect(() => {
    if (status !== 'failed') {
      return undefined;
    }
    // Losing the connection ends the delay, so that reconnecting sends at once.
    const timer = setTimeout(
      () => setStatus('idle'),
      isOnline ? RETRY_DELAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isOnline, status]);
};
