const { text } = require('node:stream/consumers');
const { SMTPServer } = require('smtp-server');
const { HOST, reservePorts } = require('./ports');

/** Starts an SMTP server that keeps the source of each message in `messages`. */
const startSmtp = async () => {
  const { port } = await reservePorts('port');
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    closeTimeout: 100,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, session, acknowledge) => {
      messages.push(await text(stream));
      acknowledge();
    },
  });
  // A killed instance resets its connection.
  server.on('error', () => {});
  await new Promise(resolve => server.listen(port, HOST, resolve));

  return {
    variables: {
      SMTP_URL: `smtp://${HOST}:${port}`,
      SMTP_SENDER_ADDRESS: 'server@shila.example',
      SMTP_MODERATORS_ADDRESS: 'moderators@shila.example',
    },
    messages,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
};

module.exports = { startSmtp };
