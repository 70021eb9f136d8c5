const fs = require('node:fs');
const path = require('node:path');
const { createJpeg } = require('../support/fixtures');
const { setUpDeployment } = require('./support/deployment');
const { createMany } = require('./support/records');

const MAX_MEMORY_MB = 300;
const SOCKET_COUNT = 5000;
const SOCKET_BATCH_SIZE = 50;
const VIDEO_COUNT = 10;
const VIDEO_BYTES = 100_000_000;

const deployment = setUpDeployment();

/** Returns a one-second MP4, padded to VIDEO_BYTES with a `free` box. */
const createLargeVideo = () => {
  const video = fs.readFileSync(path.join(__dirname, 'support', 'grey.mp4'));
  const padding = Buffer.alloc(VIDEO_BYTES - video.length);
  padding.writeUInt32BE(padding.length);
  padding.write('free', 4);
  return new File([video, padding], 'video.mp4');
};

const expectBoundedMemory = instance => {
  const peakMemoryMb = instance.readPeakMemoryMb();
  process.stdout.write(
    `${expect.getState().currentTestName}: ${peakMemoryMb} MB\n`,
  );
  expect(peakMemoryMb).toBeLessThan(MAX_MEMORY_MB);
};

describe('peak memory', () => {
  it('with 5,000 idle sockets', async () => {
    const instance = await deployment.startInstance();
    const buyer = await instance.createUser();

    const sockets = [];
    while (sockets.length < SOCKET_COUNT) {
      sockets.push(
        ...(await createMany(SOCKET_BATCH_SIZE, () =>
          instance.connectSocket(buyer),
        )),
      );
    }

    expect(sockets.filter(socket => socket.connected)).toHaveLength(
      SOCKET_COUNT,
    );
    expectBoundedMemory(instance);
  });

  it('with a hundred sign-ins and photo uploads', async () => {
    const instance = await deployment.startInstance();
    const photo = await createJpeg({ width: 2048, height: 1536 });

    for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
      await createMany(10, async () =>
        instance.uploadImage(await instance.createUser(), 'room', photo),
      );
    }

    expectBoundedMemory(instance);
  });

  it('with ten simultaneous 100 MB uploads', async () => {
    const instance = await deployment.startInstance();
    const seller = await instance.createSeller();
    const body = new FormData();
    body.append('purpose', 'listing');
    body.append('file', createLargeVideo());

    await createMany(VIDEO_COUNT, () => instance.post('/media', seller, body));

    expectBoundedMemory(instance);
  });
});
