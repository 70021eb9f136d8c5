import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

const getSecondsUntil = deadlineMs =>
  Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));

/** Returns the seconds until `deadlineMs`. Reads the clock, as timers pause in the background. */
export const useCountdown = deadlineMs => {
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    getSecondsUntil(deadlineMs),
  );

  useEffect(() => {
    const update = () => setRemainingSeconds(getSecondsUntil(deadlineMs));
    const intervalId = setInterval(update, TICK_INTERVAL_MS);
    update();
    return () => clearInterval(intervalId);
  }, [deadlineMs]);

  return remainingSeconds;
};
