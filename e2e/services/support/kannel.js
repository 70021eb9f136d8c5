const fs = require('node:fs');
const path = require('node:path');
const { spawnProcess } = require('../../support/processes');
const { HOST, reservePorts } = require('./ports');
const { waitUntil } = require('./waitUntil');

// Where Debian's kannel and kannel-extras packages install their programs.
const PATH = `${process.env.PATH}:/usr/sbin:/usr/lib/kannel/test`;
const PASSWORD = 'kannel-test-password';

const buildConfig = (ports, accessLogPath) => `
group = core
admin-port = ${ports.admin}
admin-interface = ${HOST}
admin-password = ${PASSWORD}
smsbox-port = ${ports.box}
smsbox-interface = ${HOST}
access-log = "${accessLogPath}"
access-log-format = "%l %P %D"

group = smsc
smsc = fake
port = ${ports.smsc}
connect-allow-ip = ${HOST}

group = smsbox
bearerbox-host = ${HOST}
sendsms-port = ${ports.send}
sendsms-interface = ${HOST}

group = sendsms-user
username = shila
password = ${PASSWORD}

group = sms-service
keyword = default
text = ""
omit-empty = true
`;

/** Starts Kannel with its fake SMS centre, which prints each message that it receives. */
const startKannel = async directory => {
  const ports = await reservePorts('admin', 'box', 'smsc', 'send');
  const configPath = path.join(directory, 'kannel.conf');
  const accessLogPath = path.join(directory, 'kannel-access.log');
  fs.writeFileSync(configPath, buildConfig(ports, accessLogPath));

  const spawnProgram = (command, ...commandArguments) =>
    spawnProcess({
      name: `${command}-${ports.admin}`,
      command,
      commandArguments,
      env: { PATH },
    });
  const waitForStatus = pattern =>
    waitUntil(`Kannel's status matches ${pattern}`, async () => {
      const response = await fetch(`http://${HOST}:${ports.admin}/status.txt`);
      return pattern.test(await response.text());
    });

  const bearerbox = spawnProgram('bearerbox', configPath);
  await waitForStatus(/Status: running/);
  const smsbox = spawnProgram('smsbox', configPath);
  const smsCentre = spawnProgram(
    'fakesmsc',
    '-H',
    HOST,
    '-r',
    ports.smsc,
    '-m',
    '0',
    '1 2 text none',
  );
  await waitForStatus(/smsbox:.*FAKE:\d+ \(online/s);

  const readCounts = new Map();
  /** Resolves to the oldest message to `phone` that was not read before. */
  const readSmsText = async phone => {
    const index = readCounts.get(phone) ?? 0;
    readCounts.set(phone, index + 1);
    const marker = ` ${phone} text `;
    const line = await waitUntil(`an SMS reaches ${phone}`, () =>
      smsCentre
        .readLog()
        .split('\n')
        .filter(logLine => logLine.includes(marker))
        .at(index),
    );
    return line.split(marker)[1];
  };

  return {
    variables: {
      KANNEL_URL: `http://${HOST}:${ports.send}/cgi-bin/sendsms`,
      KANNEL_USERNAME: 'shila',
      KANNEL_PASSWORD: PASSWORD,
      KANNEL_SENDER: 'SHILA',
      KANNEL_ENTITY_ID: '1101',
      SMS_SIGN_IN_TEMPLATE_ID: '1107',
    },
    readSmsText,
    readAccessLog: () => fs.readFileSync(accessLogPath, 'utf8'),
    suspend: () => smsbox.child.kill('SIGSTOP'),
    resume: () => smsbox.child.kill('SIGCONT'),
    stop: () =>
      Promise.all(
        [smsCentre, smsbox, bearerbox].map(program => program.stop()),
      ),
  };
};

module.exports = { startKannel };
