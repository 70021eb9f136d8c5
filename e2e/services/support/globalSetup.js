const { buildBinary } = require('../../../dev/serverBinary');

module.exports = () => {
  process.env.SERVER_BINARY ??= buildBinary(['--bin', 'shila-server']);
};
