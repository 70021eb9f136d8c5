const { once } = require('node:events');
const { setUpDeployment } = require('./support/deployment');
const {
  createMany,
  createPreview,
  fetchStatus,
  sendEnquiry,
  waitForPreview,
} = require('./support/records');

const deployment = setUpDeployment();
let first;
let second;
let seller;
let listing;
let buyer;

/** Resolves to how many of `count` concurrent requests, split over both instances, succeed. */
const countSuccesses = async (count, sendRequest) => {
  const outcomes = await createMany(count, index =>
    sendRequest(index % 2 ? first : second).then(
      () => true,
      () => false,
    ),
  );
  return outcomes.filter(Boolean).length;
};

beforeEach(async () => {
  first = await deployment.startInstance();
  second = await deployment.startInstance();
  seller = await first.createSeller();
  listing = await first.createListing(seller);
  buyer = await first.createUser();
});

describe('two instances', () => {
  it('deliver an event to a socket on the other instance', async () => {
    const newEnquiryEvent = once(
      await second.connectSocket(seller),
      'enquiry:new',
    );

    const { id } = await sendEnquiry(first, buyer, listing);

    expect(await newEnquiryEvent).toEqual([{ id }]);
  });

  it('share the revocation of a token', async () => {
    const disconnection = once(await second.connectSocket(buyer), 'disconnect');

    await first.post('/auth/sign-out', buyer);

    expect(await disconnection).toContain('io server disconnect');
    await expect(second.get('/me', buyer)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('share uploaded files', async () => {
    const { url } = await first.uploadImage(buyer, 'texture');

    expect(await fetchStatus(second, url)).toBe(200);
  });

  it('create one of twenty simultaneous enquiries', async () => {
    expect(
      await countSuccesses(20, instance =>
        sendEnquiry(instance, buyer, listing),
      ),
    ).toBe(1);
  });

  it('share the hourly limit of sign-in codes', async () => {
    const body = { phone: '+919876543210' };

    expect(
      await countSuccesses(12, instance =>
        instance.post('/auth/send-code', undefined, body),
      ),
    ).toBe(5);
  });

  it("run each other's jobs", async () => {
    const { id } = await createPreview(first, buyer, listing);

    await first.stop();

    expect(await waitForPreview(second, buyer, id)).toMatchObject({
      status: 'done',
    });
  });
});
