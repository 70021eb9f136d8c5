const getPort = require('get-port');

const HOST = '127.0.0.1';
// Below the ephemeral range, so that no outgoing connection takes the port of a stopped service.
// The offset keeps simultaneous runs apart.
const FIRST_PORT = 21_000 + (process.pid % 50) * 200;
const CANDIDATE_PORTS = [...getPort.makeRange(FIRST_PORT, FIRST_PORT + 199)];
const reservedPorts = new Set();

/** Resolves to an object with a different free loopback port under each of `names`. */
const reservePorts = async (...names) => {
  const ports = {};
  for (const name of names) {
    const candidates = CANDIDATE_PORTS.filter(port => !reservedPorts.has(port));
    ports[name] = await getPort({ host: HOST, port: candidates });
    reservedPorts.add(ports[name]);
  }
  return ports;
};

module.exports = { HOST, reservePorts };
