const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { spawnProcess } = require('../../support/processes');
const { HOST, reservePorts } = require('./ports');
const { waitUntil } = require('./waitUntil');

const BUCKET = 'shila';
const CREDENTIALS = { accessKey: 'shila-test', secretKey: 'shila-test-secret' };
const COMPONENTS = ['master', 'volume', 'filer', 's3'];

/** Starts SeaweedFS as an S3-compatible store with one empty bucket. */
const startSeaweedfs = async directory => {
  const ports = await reservePorts(
    ...COMPONENTS.flatMap(name => [`${name}.port`, `${name}.port.grpc`]),
  );
  const dataDirectory = path.join(directory, 'seaweedfs');
  const configPath = path.join(directory, 's3.json');
  const identity = {
    name: 'shila',
    credentials: [CREDENTIALS],
    actions: ['Read', 'Write', 'List'],
  };
  fs.mkdirSync(dataDirectory);
  fs.writeFileSync(configPath, JSON.stringify({ identities: [identity] }));

  const server = spawnProcess({
    name: `seaweedfs-${ports['s3.port']}`,
    command: 'weed',
    commandArguments: [
      'server',
      '-s3',
      `-dir=${dataDirectory}`,
      `-ip=${HOST}`,
      `-ip.bind=${HOST}`,
      `-s3.config=${configPath}`,
      '-s3.port.iceberg=0',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=1024',
      '-volume.max=100',
      '-volume.minFreeSpace=100MiB',
      ...Object.entries(ports).map(([flag, port]) => `-${flag}=${port}`),
    ],
    cwd: dataDirectory,
  });
  const endpoint = `http://${HOST}:${ports['s3.port']}`;
  await server.waitForUrl(`${endpoint}/status`);

  const getAddress = name =>
    `${HOST}:${ports[`${name}.port`]}.${ports[`${name}.port.grpc`]}`;
  const runShellCommand = input =>
    execFileSync(
      'weed',
      [
        'shell',
        `-master=${getAddress('master')}`,
        `-filer=${getAddress('filer')}`,
      ],
      {
        input,
        encoding: 'utf8',
        stdio: 'pipe',
        timeout: 120_000,
      },
    );
  const tryWrite = async () => {
    const url = `http://${HOST}:${ports['filer.port']}/buckets/${BUCKET}/probe`;
    return (await fetch(url, { method: 'PUT', body: 'probe' })).ok;
  };

  runShellCommand(`s3.bucket.create -name ${BUCKET}`);
  await waitUntil('the bucket is writable', tryWrite);

  return {
    variables: {
      MEDIA_BUCKET: BUCKET,
      AWS_ENDPOINT: endpoint,
      AWS_ALLOW_HTTP: 'true',
      AWS_ACCESS_KEY_ID: CREDENTIALS.accessKey,
      AWS_SECRET_ACCESS_KEY: CREDENTIALS.secretKey,
    },
    setWritable: async isWritable => {
      const option = isWritable ? '-delete' : '-readOnly';
      runShellCommand(
        `fs.configure -locationPrefix=/buckets/${BUCKET}/ ${option} -apply`,
      );
      await waitUntil(
        `writable is ${isWritable}`,
        async () => (await tryWrite()) === isWritable,
      );
    },
    stop: () => server.stop(),
  };
};

module.exports = { startSeaweedfs };
