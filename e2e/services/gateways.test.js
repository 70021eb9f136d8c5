const { once } = require('node:events');
const { setUpDeployment } = require('./support/deployment');
const {
  createPreview,
  fetchStatus,
  sendEnquiry,
  waitForPreview,
} = require('./support/records');
const { waitUntil } = require('./support/waitUntil');

const deployment = setUpDeployment();

describe('the production binary with real gateways', () => {
  it('serves the main path from registration to a live response', async () => {
    const instance = await deployment.startInstance();
    const seller = await instance.createSeller({ city: 'nashik' });
    await instance.createListing(seller);
    const { items } = await instance.get('/listings?city=nashik');
    const buyer = await instance.createUser();
    const socket = await instance.connectSocket(buyer);
    const statusEvent = once(socket, 'enquiry:status');

    const { id } = await sendEnquiry(instance, buyer, items[0]);
    await instance.patch(`/enquiries/${id}`, seller, { status: 'responded' });

    expect(await statusEvent).toEqual([{ id }]);
    expect(await instance.get(`/enquiries/${id}`, buyer)).toMatchObject({
      status: 'responded',
    });
  });

  it('sends the DLT ids with a sign-in code', async () => {
    const instance = await deployment.startInstance();
    const { user } = await instance.createUser();

    const logLine = await waitUntil('Kannel logs the SMS', () =>
      deployment.kannel
        .readAccessLog()
        .split('\n')
        .find(line => line.includes(user.phone)),
    );

    expect(logLine).toContain('?smpp?pe_id=1101&template_id=1107');
  });

  it('mails the moderators about a new verification', async () => {
    const instance = await deployment.startInstance();
    const { firm } = await instance.createPendingSeller();

    const mail = await waitUntil('the mail arrives', () =>
      deployment.smtp.messages.find(message => message.includes(firm.name)),
    );

    expect(mail).toContain('To: moderators@shila.example');
  });

  it('serves a byte range from the bucket', async () => {
    const instance = await deployment.startInstance();
    const { url } = await instance.uploadImage(
      await instance.createUser(),
      'texture',
    );

    const response = await fetch(instance.apiUrl + url, {
      headers: { range: 'bytes=0-1' },
    });

    expect(response.status).toBe(206);
    expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([
      0xff, 0xd8,
    ]);
  });

  it('stores a rendered preview in the bucket', async () => {
    const instance = await deployment.startInstance();
    const seller = await instance.createSeller();
    const { id } = await createPreview(
      instance,
      seller,
      await instance.createListing(seller),
    );

    const { resultImageUrl } = await waitForPreview(instance, seller, id);

    expect(await fetchStatus(instance, resultImageUrl)).toBe(200);
  });
});
