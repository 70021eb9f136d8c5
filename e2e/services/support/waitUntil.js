const { setTimeout: sleep } = require('node:timers/promises');

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

/** Polls `getValue` until it resolves to a truthy value, and returns that. A rejection is retried. */
const waitUntil = async (description, getValue) => {
  const deadline = Date.now() + TIMEOUT_MS;
  let lastError;
  while (Date.now() < deadline) {
    try {
      const value = await getValue();
      if (value) {
        return value;
      }
    } catch (error) {
      lastError = error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting until ${description}`, {
    cause: lastError,
  });
};

module.exports = { waitUntil };
