const { execFileSync } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const getPort = require('get-port');
const { findFloorModel } = require('../../dev/floorModel');
const { buildDevServer } = require('../../dev/serverBinary');
const { DATABASE_URL, SERVER_DIRECTORY } = require('../../dev/settings');
const { startProcess } = require('./processes');

const createDatabaseUrl = () => {
  const url = new URL(DATABASE_URL);
  url.pathname = `/shila_e2e_${randomBytes(6).toString('hex')}`;
  return url.href;
};

/**
 * Starts a dev server on a free port, with its own seeded database and media
 * directory. `stop` removes both.
 *
 * @param {string[]} [flags] For example `['--preview-generator', 'timeout']`.
 * @param {Record<string, string>} [variables] Additional environment variables.
 * @returns {Promise<{apiUrl: string, stop: () => Promise<void>}>}
 */
const startTestServer = async (flags = [], variables = {}) => {
  // Jest's workers inherit this variable, so only the global setup runs Cargo.
  process.env.E2E_SERVER_BINARY ??= buildDevServer();
  const command = process.env.E2E_SERVER_BINARY;
  const port = await getPort({ host: '127.0.0.1' });
  const apiUrl = `http://127.0.0.1:${port}`;
  const mediaDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'shila-media-'));
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      API_PORT: port,
      DATABASE_URL: createDatabaseUrl(),
      FLOOR_MODEL_PATH: findFloorModel(),
      MEDIA_DIRECTORY: mediaDirectory,
      ...variables,
    },
  };

  const stopProcess = await startProcess({
    name: `server-${port}`,
    command,
    commandArguments: flags,
    readyUrl: `${apiUrl}/ready`,
    ...options,
  });
  const stop = async () => {
    await stopProcess();
    execFileSync(command, ['--drop-database'], options);
    fs.rmSync(mediaDirectory, { recursive: true, force: true });
  };
  return { apiUrl, stop };
};

module.exports = { startTestServer };
