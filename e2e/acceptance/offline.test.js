import { screen } from '@testing-library/react-native';
import { navigate, renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

const OFFLINE_BANNER = /You're offline/;

let seller;

beforeAll(async () => {
  seller = await testApi.createSeller();
});

const viewNewListing = async () => {
  const listing = await testApi.createListing(seller);
  const route = ['ListingDetail', { listingId: listing.id }];
  const app = await renderApp({ route });
  await screen.findByRole('heading', { name: listing.title });
  return { app, listing, route };
};

test('check 12: offline, a viewed product opens and Enquire is disabled', async () => {
  const { app, listing, route } = await viewNewListing();
  await pressButton('Back');

  await app.setOnline(false);
  await navigate(...route);

  await screen.findByRole('heading', { name: listing.title });
  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enquire' })).toBeDisabled();
});

test('a viewed product opens offline after a restart', async () => {
  const { app, listing, route } = await viewNewListing();

  await app.setOnline(false);
  await app.restart({ route });

  expect(
    await screen.findByRole('heading', { name: listing.title }),
  ).toBeOnTheScreen();
});

test('a viewed list opens offline after a restart', async () => {
  const listing = await testApi.createListing(seller);
  const route = ['ProductList', { firmId: seller.firm.id }];
  const app = await renderApp({ route });
  await screen.findByText(listing.title);

  await app.setOnline(false);
  await app.restart({ route });

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test('a product that was never viewed loads on reconnect', async () => {
  const listing = await testApi.createListing(seller);
  const app = await renderApp();
  await app.setOnline(false);
  await navigate('ListingDetail', { listingId: listing.id });
  await screen.findByText('No internet connection');

  await app.setOnline(true);

  expect(
    await screen.findByRole('heading', { name: listing.title }),
  ).toBeOnTheScreen();
});

test('reconnecting removes the banner and shows what changed', async () => {
  const { app, listing } = await viewNewListing();
  await app.setOnline(false);
  await testApi.patch(`/listings/${listing.id}`, seller, {
    title: 'Renamed while offline',
  });

  await app.setOnline(true);

  await screen.findByRole('heading', { name: 'Renamed while offline' });
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
});

test('a product seen to be deleted no longer opens from the cache', async () => {
  const { app, listing, route } = await viewNewListing();
  await testApi.request('DELETE', `/listings/${listing.id}`, {
    session: seller,
  });
  await app.restart({ route });
  await screen.findByText('No longer available');

  await app.setOnline(false);
  await app.restart({ route });

  expect(await screen.findByText('No internet connection')).toBeOnTheScreen();
});

describe('offline', () => {
  const expectDisabledOffline = async (app, name) => {
    await screen.findByRole('button', { name, disabled: false });
    await app.setOnline(false);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  };

  test('a report cannot be sent', async () => {
    const app = await renderApp({
      user: await testApi.createUser(),
      route: ['FirmProfile', { firmId: seller.firm.id }],
    });
    await pressButton('Report');
    await expectDisabledOffline(app, 'Send report');
  });

  test('a listing cannot be published', async () => {
    const app = await renderApp({ user: seller, route: ['ListingEditor'] });
    await expectDisabledOffline(app, 'Publish');
  });

  test('a preview cannot be generated', async () => {
    const app = await renderApp({ route: ['Visualize'] });
    await expectDisabledOffline(app, 'Generate');
  });
});
