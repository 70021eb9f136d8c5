import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';

const openDashboard = user => renderApp({ user, route: ['SellerDashboard'] });

test('a pending firm becomes Verified without refreshing', async () => {
  const seller = await testApi.createPendingSeller();
  await openDashboard(seller);
  await screen.findByText('We are checking your GST registration');
  await testApi.approveFirm(seller.firm);
  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('a rejected firm sees the reason', async () => {
  const seller = await testApi.createPendingSeller();
  await testApi.rejectFirm(seller.firm, 'The GSTIN is inactive.');
  await openDashboard(seller);
  expect(
    await screen.findByText(/Reason: The GSTIN is inactive\./),
  ).toBeOnTheScreen();
});

test('a renamed firm is told which name buyers see', async () => {
  const seller = await testApi.createSeller();
  await testApi.patch(`/firms/${seller.firm.id}`, seller, {
    name: 'Renamed Stone House',
  });
  await openDashboard(seller);
  expect(
    await screen.findByText(new RegExp(`buyers see ${seller.firm.name}`)),
  ).toBeOnTheScreen();
});

test('a suspended firm sees the reason and no way to edit', async () => {
  const seller = await testApi.createSeller();
  await testApi.suspendFirm(seller.firm, 'Photos of other stock.');
  await openDashboard(seller);
  await screen.findByText(/Reason: Photos of other stock\./);
  expect(
    screen.queryByRole('button', { name: /Add a listing|Edit profile/ }),
  ).toBeNull();
});

test('a new enquiry updates the count and the top listings', async () => {
  const seller = await testApi.createSeller();
  const listing = await testApi.createListing(seller);
  await openDashboard(seller);
  await screen.findByRole('button', { name: 'Enquiries · 0' });

  await testApi.createEnquiry(await testApi.createUser(), listing);

  await screen.findByRole('button', { name: 'Enquiries · 1 · 1 new' });
  expect(screen.getByRole('button', { name: listing.title })).toBeOnTheScreen();
});

test('the switch turns SMS alerts off', async () => {
  const seller = await testApi.createSeller();
  await openDashboard(seller);
  await userEvent.press(
    await screen.findByRole('switch', { name: 'SMS for unread enquiries' }),
  );
  await waitFor(async () =>
    expect(await testApi.get('/me/firm', seller)).toMatchObject({
      smsAlertsEnabled: false,
    }),
  );
});
