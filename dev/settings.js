const path = require('node:path');

const { env } = process;
const ROOT_DIRECTORY = path.resolve(__dirname, '..');

module.exports = {
  ROOT_DIRECTORY,
  CACHE_DIRECTORY: path.join(ROOT_DIRECTORY, '.cache'),
  SERVER_DIRECTORY: path.join(ROOT_DIRECTORY, 'server'),
  DATABASE_URL: env.DATABASE_URL ?? 'postgres://localhost/shila_dev',
  API_PORT: Number(env.API_PORT ?? 8080),
  METRO_PORT: Number(env.METRO_PORT ?? 8081),
  PREVIEW_PORT: Number(env.PREVIEW_PORT ?? 5173),
  /** This machine's LAN address. When set, the API and Metro accept remote clients. */
  DEV_HOST: env.DEV_HOST,
};
