const { spawnSync } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const logins = require('../../../dev/logins.json');
const { writeEmptyModel } = require('./floorModel');
const { startInstance } = require('./instance');
const { startKannel } = require('./kannel');
const { startPostgres } = require('./postgres');
const { startSeaweedfs } = require('./seaweedfs');
const { startSmtp } = require('./smtp');

const SETTINGS = {
  PUBLIC_URL: 'https://shila.example',
  OPERATOR_NAME: 'Shila (test)',
  OPERATOR_ADDRESS: 'Pune',
  OPERATOR_GRIEVANCE_OFFICER: 'The Grievance Officer',
  OPERATOR_GRIEVANCE_EMAIL: 'grievance@shila.example',
  // Every test user has the same IP address.
  LIMIT_SIGN_IN_REQUESTS_PER_IP_PER_MINUTE: 100_000,
  LIMIT_DETAIL_REQUESTS_PER_IP_PER_MINUTE: 100_000,
  LIMIT_CODES_PER_IP_PER_DAY: 100_000,
};

/**
 * Registers the Jest hooks that run PostgreSQL, Kannel, an SMTP server and SeaweedFS for a test
 * file. The returned object is filled before the first test. Instances stop after each test.
 */
const setUpDeployment = () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'shila-services-'));
  const services = [];
  const instances = [];

  const deployment = {
    directory,
    variables: {
      ...SETTINGS,
      SECRET_KEY: randomBytes(32).toString('hex'),
      FLOOR_MODEL_PATH: writeEmptyModel(directory),
    },
    runCommand: (commandArguments, variables) =>
      spawnSync(process.env.SERVER_BINARY, commandArguments, {
        encoding: 'utf8',
        env: { ...deployment.variables, ...variables },
        timeout: 120_000,
      }),
    startInstance: async variables => {
      const instance = await startInstance(
        { ...deployment.variables, ...variables },
        deployment.kannel.readSmsText,
      );
      instances.push(instance);
      return instance;
    },
  };

  const startService = async start => {
    const service = await start(directory);
    services.push(service);
    Object.assign(deployment.variables, service.variables);
    return service;
  };

  beforeAll(async () => {
    deployment.postgres = await startService(startPostgres);
    deployment.kannel = await startService(startKannel);
    deployment.smtp = await startService(startSmtp);
    deployment.seaweedfs = await startService(startSeaweedfs);
    for (const command of [
      ['migrate'],
      ['grant-moderator', logins.moderator],
    ]) {
      expect(deployment.runCommand(command)).toMatchObject({
        status: 0,
        stderr: '',
      });
    }
  });
  afterEach(async () => {
    await Promise.all(instances.splice(0).map(instance => instance.stop()));
    // Each test signs the moderator in, and a number receives only five codes an hour.
    await deployment.postgres.runSql('DELETE FROM sign_in_codes');
  });
  afterAll(async () => {
    await Promise.all(services.map(service => service.stop()));
    fs.rmSync(directory, { recursive: true });
  });

  return deployment;
};

module.exports = { setUpDeployment };
