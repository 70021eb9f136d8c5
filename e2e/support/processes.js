const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { CACHE_DIRECTORY } = require('../../dev/settings');
const { waitForUrl } = require('../../dev/waitForUrl');

/**
 * Starts a process whose output goes to `.cache/logs/<name>.log`, and waits until
 * `readyUrl` responds. Resolves to a function that stops it.
 */
const startProcess = async ({
  name,
  command,
  commandArguments,
  readyUrl,
  ...options
}) => {
  const logPath = path.join(CACHE_DIRECTORY, 'logs', `${name}.log`);
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = fs.openSync(logPath, 'w');
  const child = spawn(command, commandArguments, {
    ...options,
    stdio: ['ignore', logFile, logFile],
  });
  fs.closeSync(logFile);
  const exitPromise = once(child, 'exit');

  try {
    await waitForUrl(
      readyUrl,
      () => (child.exitCode ?? child.signalCode) !== null,
    );
  } catch (error) {
    throw new Error(`${error.message}\n${fs.readFileSync(logPath, 'utf8')}`);
  }
  return async () => {
    child.kill('SIGKILL');
    await exitPromise;
  };
};

module.exports = { startProcess };
