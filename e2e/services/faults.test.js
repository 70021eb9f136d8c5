const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const { setUpDeployment } = require('./support/deployment');
const {
  createMany,
  createPreview,
  fetchStatus,
  sendEnquiry,
  waitForPreview,
} = require('./support/records');
const { waitUntil } = require('./support/waitUntil');

const WRITE_COUNT = 8;

const deployment = setUpDeployment();
let instance;
let seller;
let listing;

beforeEach(async () => {
  instance = await deployment.startInstance();
  seller = await instance.createSeller();
  listing = await instance.createListing(seller);
});

const FAULTS = {
  'the instance is killed': async () => {
    await instance.stop('SIGKILL');
    instance = await deployment.startInstance();
  },
  'PostgreSQL crashes': async () => {
    await deployment.postgres.crash();
    await deployment.postgres.start();
  },
};

/**
 * Runs `write(index)` concurrently and injects the fault at the first acknowledgement. Each
 * unacknowledged write is then retried, as the app does. Resolves to the response bodies.
 */
const writeThroughFault = async (injectFault, write) => {
  const attempts = Array.from({ length: WRITE_COUNT }, (_, index) =>
    write(index),
  );
  const settledAttempts = Promise.allSettled(attempts);
  await Promise.any(attempts);
  await injectFault();

  const outcomes = await settledAttempts;
  const unexpectedErrors = outcomes.filter(
    ({ reason }) => reason?.status && reason.status !== 503,
  );
  expect(unexpectedErrors).toEqual([]);
  return createMany(
    WRITE_COUNT,
    index =>
      outcomes[index].value ??
      waitUntil(`write ${index} succeeds`, () => write(index)),
  );
};

describe.each(Object.entries(FAULTS))('when %s', (_, injectFault) => {
  it('keeps every acknowledged upload', async () => {
    const uploads = await writeThroughFault(injectFault, () =>
      instance.uploadImage(seller, 'listing'),
    );

    await waitUntil('the instance is ready', () => instance.get('/ready'));
    const statuses = await Promise.all(
      uploads.map(({ url }) => fetchStatus(instance, url)),
    );
    expect(statuses).toEqual(Array(WRITE_COUNT).fill(200));
  });

  it('stores each enquiry once', async () => {
    const buyers = await createMany(WRITE_COUNT, instance.createUser);

    // A 409 means that the interrupted attempt had committed.
    await writeThroughFault(injectFault, index =>
      sendEnquiry(instance, buyers[index], listing).catch(error =>
        error.status === 409 ? error : Promise.reject(error),
      ),
    );

    const { items } = await waitUntil('the inbox loads', () =>
      instance.get('/me/firm/enquiries', seller),
    );
    expect(items.map(item => item.buyerId).sort()).toEqual(
      buyers.map(({ user }) => user.id).sort(),
    );
  });

  it('finishes every preview', async () => {
    const ids = Array.from({ length: WRITE_COUNT }, () => randomUUID());

    await writeThroughFault(injectFault, index =>
      createPreview(instance, seller, listing, ids[index]),
    );

    const previews = await Promise.all(
      ids.map(id => waitForPreview(instance, seller, id)),
    );
    expect(previews.map(preview => preview.status)).toEqual(
      Array(WRITE_COUNT).fill('done'),
    );
  });
});

const expectUnavailable = (promise, code) =>
  expect(promise).rejects.toMatchObject({
    status: 503,
    responseText: expect.stringContaining(code),
  });

describe('an outage', () => {
  it('of PostgreSQL gives 503 until it ends', async () => {
    await deployment.postgres.crash();
    await expectUnavailable(
      instance.get('/listings'),
      'service_unavailable',
    ).finally(deployment.postgres.start);

    expect(await instance.get('/ready')).toEqual({ status: 'ok' });
  });

  it('of PostgreSQL tells sockets to refetch, and events resume', async () => {
    const socket = await instance.connectSocket(seller);
    const [syncEvent, newEnquiryEvent] = [
      once(socket, 'sync'),
      once(socket, 'enquiry:new'),
    ];

    await FAULTS['PostgreSQL crashes']();
    await syncEvent;
    const buyer = await waitUntil('sign-in works', instance.createUser);
    const { id } = await sendEnquiry(instance, buyer, listing);

    expect(await newEnquiryEvent).toEqual([{ id }]);
  });

  it('of the SMS gateway gives 503 until it ends', async () => {
    deployment.kannel.suspend();
    await expectUnavailable(instance.createUser(), 'sms_unavailable').finally(
      deployment.kannel.resume,
    );

    expect(await instance.createUser()).toHaveProperty('token');
  });

  it('of the store gives 503 until it ends', async () => {
    await deployment.seaweedfs.setWritable(false);
    await expectUnavailable(
      instance.uploadImage(seller, 'listing'),
      'service_unavailable',
    ).finally(() => deployment.seaweedfs.setWritable(true));

    expect(await instance.uploadImage(seller, 'listing')).toHaveProperty('key');
  });
});
