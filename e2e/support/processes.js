const { spawn } = require('node:child_process');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { CACHE_DIRECTORY } = require('../../dev/settings');
const { waitForUrl } = require('../../dev/waitForUrl');

/** Starts a process whose output goes to `.cache/logs/<name>.log`. */
const spawnProcess = ({ name, command, commandArguments, ...options }) => {
  const logPath = path.join(CACHE_DIRECTORY, 'logs', `${name}.log`);
  fs.mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = fs.openSync(logPath, 'w');
  const child = spawn(command, commandArguments, {
    ...options,
    stdio: ['ignore', logFile, logFile],
  });
  fs.closeSync(logFile);
  const exitPromise = once(child, 'exit');
  const readLog = () => fs.readFileSync(logPath, 'utf8');

  return {
    child,
    readLog,
    /** Rejects with the log if the process exits before `url` responds. */
    waitForUrl: url =>
      waitForUrl(
        url,
        () => (child.exitCode ?? child.signalCode) !== null,
      ).catch(error => {
        throw new Error(`${error.message}\n${readLog()}`);
      }),
    /** Resolves to the exit code. */
    stop: async (signal = 'SIGKILL') => {
      child.kill(signal);
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
};

/** Starts a process, waits for `readyUrl`, and resolves to a function that stops it. */
const startProcess = async ({ readyUrl, ...options }) => {
  const runningProcess = spawnProcess(options);
  await runningProcess.waitForUrl(readyUrl);
  return () => runningProcess.stop();
};

module.exports = { spawnProcess, startProcess };
