const { once } = require('node:events');
const fs = require('node:fs');
const { io } = require('socket.io-client');
const { createTestApi } = require('../../support/fixtures');
const { spawnProcess } = require('../../support/processes');
const { HOST, reservePorts } = require('./ports');

/** Starts the production binary on its own ports. */
const startInstance = async (variables, readSmsText) => {
  const ports = await reservePorts('api', 'metrics');
  const apiUrl = `http://${HOST}:${ports.api}`;
  const server = spawnProcess({
    name: `instance-${ports.api}`,
    command: process.env.SERVER_BINARY,
    commandArguments: ['serve'],
    env: {
      ...variables,
      API_PORT: ports.api,
      METRICS_ADDRESS: `${HOST}:${ports.metrics}`,
    },
  });
  await server.waitForUrl(`${apiUrl}/ready`);

  const sockets = [];
  const connectSocket = async ({ token }) => {
    const socket = io(apiUrl, {
      auth: { token },
      forceNew: true,
      reconnection: false,
      timeout: 120_000,
      transports: ['websocket'],
    });
    sockets.push(socket);
    const refusal = once(socket, 'connect_error').then(([error]) =>
      Promise.reject(error),
    );
    await Promise.race([once(socket, 'connect'), refusal]);
    return socket;
  };

  const readPeakMemoryMb = () => {
    const status = fs.readFileSync(`/proc/${server.child.pid}/status`, 'utf8');
    return Math.round(status.match(/VmHWM:\s*(\d+) kB/)[1] / 1024);
  };

  return {
    ...createTestApi(apiUrl, readSmsText),
    metricsUrl: `http://${HOST}:${ports.metrics}/metrics`,
    connectSocket,
    readLog: server.readLog,
    readPeakMemoryMb,
    stop: async signal => {
      const exitCode = await server.stop(signal);
      sockets.forEach(socket => socket.close());
      return exitCode;
    },
  };
};

module.exports = { startInstance };
