const { buildBinary } = require('../../../dev/serverBinary');

module.exports = () => {
  // With the example, Cargo resolves the tests' features and reuses their compiled dependencies.
  process.env.SERVER_BINARY ??= buildBinary('shila-server', [
    '--bins',
    '--example',
    'dev_server',
  ]);
};
