const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 200;

const isResponding = url =>
  fetch(url, {
    headers: { accept: 'text/html,*/*', connection: 'close' },
  }).then(
    response => response.ok,
    () => false,
  );

/** Polls `url` until it returns 2xx. Rejects when `hasExited()` becomes true. */
const waitForUrl = async (url, hasExited) => {
  while (!(await isResponding(url))) {
    if (hasExited()) {
      throw new Error(`The process exited before ${url} responded.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
};

module.exports = { waitForUrl };
