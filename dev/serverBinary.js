const { spawnSync } = require('node:child_process');
const { SERVER_DIRECTORY } = require('./settings');

/** Compiles `targetArguments`, showing Cargo's progress, and returns the path of the binary `name`. */
const buildBinary = (name, targetArguments) => {
  const { error, status, stdout } = spawnSync(
    'cargo',
    ['build', ...targetArguments, '--message-format=json-render-diagnostics'],
    {
      cwd: SERVER_DIRECTORY,
      encoding: 'utf8',
      // Otherwise SQLx checks queries against DATABASE_URL, which may not exist yet.
      env: { SQLX_OFFLINE: 'true', ...process.env },
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (error) {
    throw new Error(`Cannot run cargo (${error.code}). Install Rust first.`);
  }
  if (status !== 0) {
    throw new Error(`cargo build exited with status ${status}.`);
  }
  return stdout
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
    .find(message => message.executable && message.target.name === name)
    .executable;
};

const buildDevServer = () =>
  buildBinary('dev_server', ['--example', 'dev_server']);

module.exports = { buildBinary, buildDevServer };
