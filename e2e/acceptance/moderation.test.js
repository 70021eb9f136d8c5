import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createGstin,
  createUniqueName,
  navigate,
  createTestApi,
  renderApp,
  startTestServer,
} from '../support';
import { pressButton } from '../support/actions';

const SERVER_START_TIMEOUT_MS = 300_000;

// A server of its own keeps the queues within one page, whatever other test files leave in theirs.
let server;
let testApi;

beforeAll(async () => {
  server = await startTestServer();
  testApi = createTestApi(server.apiUrl);
}, SERVER_START_TIMEOUT_MS);

afterAll(() => server.stop());

const renderAsModerator = async routeName =>
  renderApp({
    apiUrl: server.apiUrl,
    user: await testApi.getDevSession('moderator'),
    route: [routeName],
  });

const findCard = async name => within(await screen.findByLabelText(name));

const pressCardButton = async (cardName, buttonName) =>
  userEvent.press(
    (await findCard(cardName)).getByRole('button', { name: buttonName }),
  );

const searchListingIds = async ({ title }) => {
  const { items } = await testApi.get(
    `/search?tab=products&q=${encodeURIComponent(title)}`,
  );
  return items.map(item => item.id);
};

const createReportedListing = async () => {
  const seller = await testApi.createSeller();
  const listing = await testApi.createListing(seller);
  await testApi.post('/reports', await testApi.createUser(), {
    targetType: 'listing',
    targetId: listing.id,
    reason: 'misleading',
  });
  return { seller, listing };
};

test('check 9: a reported listing that a moderator hides leaves search, and its report is actioned', async () => {
  const listing = await testApi.createListing(await testApi.createSeller());
  expect(await searchListingIds(listing)).toContain(listing.id);
  await renderApp({
    apiUrl: server.apiUrl,
    user: await testApi.createUser(),
    route: ['ListingDetail', { listingId: listing.id }],
  });
  await pressButton('Report');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Misleading' }),
  );
  await userEvent.paste(
    screen.getByLabelText('Note'),
    'The photo is of another stone.',
  );
  await pressButton('Send report');
  await screen.findByText('Thank you. Our team will review this.');

  await renderAsModerator('AdminReports');
  expect(
    (await findCard(listing.title)).getByText('The photo is of another stone.'),
  ).toBeOnTheScreen();
  await pressCardButton(listing.title, 'Hide listing');
  await pressButton("The photos don't show this product");
  await screen.findByText('Listing hidden');

  await userEvent.press(screen.getByRole('tab', { name: 'Actioned' }));
  await waitFor(() =>
    expect(
      within(screen.getByLabelText(listing.title)).getByText('Listing hidden'),
    ).toBeOnTheScreen(),
  );
  expect(await searchListingIds(listing)).not.toContain(listing.id);
});

test('a second report by the same user is refused and keeps the note', async () => {
  const { firm } = await testApi.createSeller();
  const user = await testApi.createUser();
  await testApi.post('/reports', user, {
    targetType: 'firm',
    targetId: firm.id,
    reason: 'other',
  });
  await renderApp({
    apiUrl: server.apiUrl,
    user,
    route: ['FirmProfile', { firmId: firm.id }],
  });
  await pressButton('Report');
  await userEvent.press(
    await screen.findByRole('radio', { name: 'Inaccurate' }),
  );
  await userEvent.paste(screen.getByLabelText('Note'), 'Wrong address');

  await pressButton('Send report');

  await screen.findByText(/already reported this/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Wrong address');
});

test('one press dismisses a report', async () => {
  const { listing } = await createReportedListing();
  await renderAsModerator('AdminReports');

  await pressCardButton(listing.title, 'Dismiss');

  await screen.findByText('Reports dismissed');
  await waitFor(() =>
    expect(screen.queryByLabelText(listing.title)).not.toBeOnTheScreen(),
  );
});

test('a suspension with a typed reason can be undone at once', async () => {
  const { seller, listing } = await createReportedListing();
  await renderAsModerator('AdminReports');
  await pressCardButton(listing.title, 'Suspend firm');
  await userEvent.paste(
    await screen.findByLabelText('Or write the reason'),
    'Advance taken, no delivery',
  );
  await pressButton('Suspend with this reason');
  await screen.findByText('Firm suspended');
  expect((await testApi.get('/me/firm', seller)).suspensionReason).toBe(
    'Advance taken, no delivery',
  );

  await pressButton('Undo');

  await screen.findByText('Firm reinstated');
  expect((await testApi.get('/me/firm', seller)).status).toBe('verified');
});

describe('Verifications', () => {
  test('a card warns of a GSTIN from another state and copies the GSTIN', async () => {
    const { firm } = await testApi.createPendingSeller({
      gstin: createGstin('08'),
    });
    const { device } = await renderAsModerator('AdminVerifications');

    await pressCardButton(firm.name, 'Copy GSTIN');

    expect(device.clipboard.copyText).toHaveBeenCalledWith(firm.gstin);
    expect(
      (await findCard(firm.name)).getByText(
        /from Rajasthan, but the address is in Maharashtra/,
      ),
    ).toBeOnTheScreen();
  });

  test('check 5: Approve verifies the firm', async () => {
    const seller = await testApi.createPendingSeller();
    await renderAsModerator('AdminVerifications');

    await pressCardButton(seller.firm.name, 'Approve');

    await screen.findByText('Firm approved');
    expect((await testApi.get('/me/firm', seller)).status).toBe('verified');
  });

  test('a preset reason rejects the firm', async () => {
    const seller = await testApi.createPendingSeller();
    await renderAsModerator('AdminVerifications');

    await pressCardButton(seller.firm.name, 'Reject');
    await pressButton('The GSTIN is not active');

    await screen.findByText('Verification rejected');
    expect((await testApi.get('/me/firm', seller)).rejectReason).toBe(
      'The GSTIN is not active',
    );
  });
});

describe('Blocking', () => {
  test('a blocked firm says so in place of its contact buttons, until it is unblocked', async () => {
    const seller = await testApi.createSeller();
    const listing = await testApi.createListing(seller);
    await renderApp({
      apiUrl: server.apiUrl,
      user: await testApi.createUser(),
      route: ['ListingDetail', { listingId: listing.id }],
    });
    await pressButton('Block firm');
    await pressButton('Block');
    await screen.findByText('You blocked this firm');
    expect(screen.queryByRole('button', { name: 'Enquire' })).toBeNull();

    await pressButton('Unblock');

    expect(
      await screen.findByRole('button', { name: 'Enquire' }),
    ).toBeEnabled();
  });

  test('a seller blocks a buyer from an enquiry and finds them in the blocked list', async () => {
    const seller = await testApi.createSeller();
    const buyer = await testApi.createUser();
    const displayName = createUniqueName('Buyer');
    await testApi.patch('/me', buyer, { displayName });
    const enquiry = await testApi.post('/enquiries', buyer, {
      firmId: seller.firm.id,
      message: 'Please share your best rate for Pune.',
    });
    await renderApp({
      apiUrl: server.apiUrl,
      user: seller,
      route: ['EnquiryDetail', { enquiryId: enquiry.id }],
    });

    await pressButton('Block buyer');
    await pressButton('Block');
    await screen.findByText('Buyer blocked');

    await navigate('BlockedList');
    await screen.findByRole('button', { name: 'Unblock' });
    expect(screen.getByText(displayName)).toBeOnTheScreen();
  });
});
