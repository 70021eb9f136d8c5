const { execFile } = require('node:child_process');
const path = require('node:path');
const { SERVER_DIRECTORY } = require('../../dev/settings');
const { setUpDeployment } = require('./support/deployment');
const { sendEnquiry } = require('./support/records');

const CHECKS = [
  'not_a_server_error',
  'status_code_conformance',
  'content_type_conformance',
  'response_schema_conformance',
];

const deployment = setUpDeployment();

/** Resolves to Schemathesis's report if it finds a failure, and to undefined otherwise. */
const runSchemathesis = (instance, session) =>
  new Promise(resolve => {
    const commandArguments = [
      'run',
      path.join(SERVER_DIRECTORY, 'openapi.json'),
      `--url=${instance.apiUrl}`,
      `--checks=${CHECKS}`,
      '--phases=examples,coverage,fuzzing',
      '--max-examples=10',
      '--seed=1',
      '--generation-database=none',
      '--suppress-health-check=all',
      '--request-timeout=60',
      // These two end the session that the other requests need.
      '--exclude-operation-id=sign_out',
      '--exclude-operation-id=delete_me',
      ...(session ? [`--header=Authorization: Bearer ${session.token}`] : []),
    ];
    execFile(
      'schemathesis',
      commandArguments,
      { cwd: deployment.directory, maxBuffer: Infinity },
      (error, stdout) => resolve(error ? stdout || error.message : undefined),
    );
  });

describe('Schemathesis', () => {
  it.each(['visitor', 'buyer', 'seller', 'moderator'])(
    'finds no server error or response outside the schema as a %s',
    async role => {
      const instance = await deployment.startInstance();
      const seller = await instance.createSeller();
      const buyer = await instance.createUser();
      await sendEnquiry(instance, buyer, await instance.createListing(seller));
      await instance.createPendingSeller();
      const sessions = {
        buyer,
        seller,
        moderator: await instance.getDevSession('moderator'),
      };

      expect(await runSchemathesis(instance, sessions[role])).toBeUndefined();
    },
  );
});
