const logins = require('../../dev/logins.json');
const { createApiClient } = require('./apiClient');
const { startTestServer } = require('./testServer');

/** Starts one dev server for the run, unless E2E_API_URL names a running one. */
module.exports = async () => {
  if (!process.env.E2E_API_URL) {
    globalThis.testServer = await startTestServer();
    process.env.E2E_API_URL = globalThis.testServer.apiUrl;
  }
  // Signing in here keeps parallel workers from voiding each other's codes.
  const client = createApiClient(process.env.E2E_API_URL);
  await Promise.all(Object.keys(logins).map(client.getDevSession));
};
