import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

const TITLE = '<b>Black & Gold</b> 100%';

let seller;
let listing;
let app;

beforeEach(async () => {
  Linking.openURL.mockClear();
  Linking.canOpenURL.mockResolvedValue(true);
  seller = await testApi.createSeller();
  listing = await testApi.createListing(seller, { title: TITLE });
  app = await renderApp({
    route: ['ListingDetail', { listingId: listing.id }],
  });
  await screen.findByRole('button', { name: 'Enquire' });
});

const waitForTapCounts = expectedCounts =>
  waitFor(async () => {
    const { topListings } = await testApi.get('/me/firm/dashboard', seller);
    expect(topListings).toMatchObject([expectedCounts]);
  });

test('Call dials the firm and records the tap', async () => {
  await pressButton('Call');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${seller.firm.phone}`);
  await waitForTapCounts({ callCount: 1, whatsappCount: 0 });
});

test('WhatsApp opens a chat that names the listing', async () => {
  await pressButton('WhatsApp');
  await waitForTapCounts({ callCount: 0, whatsappCount: 1 });
  expect(
    new URL(Linking.openURL.mock.lastCall[0]).searchParams.get('text'),
  ).toContain(TITLE);
});

test('without WhatsApp, a toast shows and the firm is called', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  await pressButton('WhatsApp');
  await screen.findByText("WhatsApp isn't installed. Calling instead.");
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${seller.firm.phone}`);
});

test('taps made offline survive a restart and are sent on reconnect', async () => {
  await app.setOnline(false);
  await pressButton('Call');
  await pressButton('Call');
  const restartedApp = await app.restart();
  await restartedApp.setOnline(true);
  await waitForTapCounts({ callCount: 2 });
});

test('Enquire is disabled offline', async () => {
  await app.setOnline(false);
  expect(screen.getByRole('button', { name: 'Enquire' })).toBeDisabled();
});

test('Share offers a link to the page of the listing', async () => {
  await pressButton('Share');
  const [{ url }] = app.device.share.shareLink.mock.lastCall;
  expect(url).toBe(`${process.env.E2E_API_URL}/l/${listing.id}`);
});
