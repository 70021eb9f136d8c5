// Builds and launches the debug app against the processes of `npm run dev`.
const { spawnSync } = require('node:child_process');
const { API_PORT, METRO_PORT } = require('./settings');

const runCommand = (command, commandArguments) => {
  const { error, status } = spawnSync(command, commandArguments, {
    stdio: 'inherit',
  });
  if (error) {
    console.error(`Cannot run ${command} (${error.code}). Add it to PATH.`);
  }
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};

const [platform, ...extraArguments] = process.argv.slice(2);

runCommand('react-native', [
  `run-${platform}`,
  '--no-packager',
  `--port=${METRO_PORT}`,
  ...extraArguments,
]);
if (platform === 'android') {
  runCommand('adb', ['reverse', `tcp:${API_PORT}`, `tcp:${API_PORT}`]);
}
