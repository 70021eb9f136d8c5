// Starts the API, Metro and the browser preview. `--server-only` starts the API alone.
const net = require('node:net');
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');
const { downloadFloorModel, findFloorModel } = require('./floorModel');
const { buildDevServer } = require('./serverBinary');
const settings = require('./settings');
const { waitForUrl } = require('./waitForUrl');

const { API_PORT, DATABASE_URL, DEV_HOST, METRO_PORT, PREVIEW_PORT } = settings;
const LISTEN_HOST = DEV_HOST ? '0.0.0.0' : '127.0.0.1';
const LOCAL_API_URL = `http://127.0.0.1:${API_PORT}`;

const isListening = (host, port) =>
  new Promise(resolve => {
    const socket = net.connect({ host, port, timeout: 5000 });
    const finish = result => {
      socket.destroy();
      resolve(result);
    };
    socket.on('connect', () => finish(true));
    socket.on('error', () => finish(false));
    socket.on('timeout', () => finish(false));
  });

const checkPortIsFree = async ({ port, portVariable }) => {
  if (await isListening('127.0.0.1', port)) {
    throw new Error(
      `Port ${port} is in use. Stop its process or set ${portVariable}.`,
    );
  }
};

// Fails before the first build, which takes minutes. The server reports other
// faults, and any fault of a Unix socket address.
const checkDatabaseIsReachable = async () => {
  const url = URL.parse(DATABASE_URL);
  const isTcp =
    /^[\w.-]+$/.test(url?.hostname ?? '') && !url.searchParams.has('host');
  const port = Number(
    url?.port || url?.searchParams.get('port') || process.env.PGPORT || 5432,
  );
  if (isTcp && !(await isListening(url.hostname, port))) {
    throw new Error(
      `PostgreSQL is not reachable at ${url.hostname}:${port}. Start it or set DATABASE_URL.`,
    );
  }
};

const API = {
  name: 'api',
  port: API_PORT,
  portVariable: 'API_PORT',
  readyPath: '/ready',
};

const CLIENTS = [
  {
    name: 'metro',
    port: METRO_PORT,
    portVariable: 'METRO_PORT',
    readyPath: '/status',
    command: `react-native start --no-interactive --host ${LISTEN_HOST} --port ${METRO_PORT}`,
    env: { SHILA_API_URL: `http://${DEV_HOST ?? 'localhost'}:${API_PORT}` },
  },
  {
    name: 'preview',
    port: PREVIEW_PORT,
    portVariable: 'PREVIEW_PORT',
    readyPath: '/',
    command: `vite --config dev/vite.config.mjs --port ${PREVIEW_PORT}`,
    env: { SHILA_API_URL: LOCAL_API_URL },
  },
];

const prepareApi = async () => {
  const floorModelPath = findFloorModel() ?? (await downloadFloorModel());
  return {
    ...API,
    command: `"${buildDevServer()}"`,
    cwd: settings.SERVER_DIRECTORY,
    env: {
      API_HOST: LISTEN_HOST,
      API_PORT,
      DATABASE_URL,
      FLOOR_MODEL_PATH: floorModelPath,
    },
  };
};

const printAddressesWhenReady = async (services, hasExited) => {
  const getUrl = ({ port }) => `http://127.0.0.1:${port}`;
  await Promise.all(
    services.map(service =>
      waitForUrl(getUrl(service) + service.readyPath, hasExited),
    ),
  );
  const lines = services.map(
    service => `  ${service.name.padEnd(8)} ${getUrl(service)}`,
  );
  console.log(`\nShila is running. Ctrl-C stops it.\n${lines.join('\n')}\n`);
};

const main = async () => {
  const { values } = parseArgs({
    options: { 'server-only': { type: 'boolean' } },
  });
  const clients = values['server-only'] ? [] : CLIENTS;
  await Promise.all([API, ...clients].map(checkPortIsFree));
  await checkDatabaseIsReachable();

  const services = [await prepareApi(), ...clients];
  const { commands, result } = concurrently(services, {
    killOthersOn: ['failure', 'success'],
    prefix: 'name',
  });
  // Each process has already printed why it failed.
  result.catch(() => {
    process.exitCode = 1;
  });
  await printAddressesWhenReady(services, () =>
    commands.some(command => command.exited),
  );
};

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
