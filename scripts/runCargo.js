// Runs Cargo in server/ with the default DATABASE_URL and the committed query data.
const { spawnSync } = require('node:child_process');
const { findFloorModel } = require('../dev/floorModel');
const { DATABASE_URL, SERVER_DIRECTORY } = require('../dev/settings');

const { error, status } = spawnSync('cargo', process.argv.slice(2), {
  cwd: SERVER_DIRECTORY,
  env: {
    SQLX_OFFLINE: 'true',
    ...process.env,
    DATABASE_URL,
    FLOOR_MODEL_PATH: findFloorModel(),
  },
  stdio: 'inherit',
});
if (error) {
  console.error(`Cannot run cargo (${error.code}). Install Rust first.`);
}
process.exitCode = status ?? 1;
