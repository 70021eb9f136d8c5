import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton, signInThroughApp } from '../support/actions';
import { navigate } from '../support/renderApp';

let seller;
let listing;
let buyer;

beforeEach(async () => {
  seller = await testApi.createSeller();
  listing = await testApi.createListing(seller);
  buyer = await testApi.createUser();
});

const findCard = ({ title }) => screen.findByRole('button', { name: title });
const saveToAccount = listings =>
  testApi.patch('/me/shortlist', buyer, {
    addedIds: listings.map(({ id }) => id),
  });

const saveOnPhone = async () => {
  const app = await renderApp({
    route: ['ProductList', { firmId: seller.firm.id }],
  });
  await pressButton('Add to shortlist');
  return app;
};

const waitForAccountIds = expectedIds =>
  waitFor(async () => {
    const { items } = await testApi.get('/me/shortlist', buyer);
    expect(items.map(({ id }) => id)).toEqual(expectedIds);
  });

test('a signed-out shortlist survives a restart offline', async () => {
  const app = await saveOnPhone();
  await app.setOnline(false);
  await app.restart({ route: ['Shortlist'] });
  expect(await findCard(listing)).toBeOnTheScreen();
});

test('an unpublished listing leaves a signed-out shortlist', async () => {
  await saveOnPhone();
  await testApi.patch(`/listings/${listing.id}`, seller, { status: 'draft' });
  await navigate('Shortlist');
  expect(await screen.findByText('Your shortlist is empty')).toBeOnTheScreen();
});

test('signing in merges the shortlist into the account', async () => {
  const accountListing = await testApi.createListing(
    await testApi.createSeller(),
  );
  await saveToAccount([accountListing]);
  await saveOnPhone();
  await navigate('Shortlist');

  await pressButton('Sign in');
  await signInThroughApp(buyer.user.phone);

  await findCard(accountListing);
  await waitForAccountIds([listing.id, accountListing.id]);
});

test('a removal made offline reaches the account on reconnect', async () => {
  await saveToAccount([listing]);
  const app = await renderApp({ user: buyer, route: ['Shortlist'] });
  await findCard(listing);
  await app.setOnline(false);
  await pressButton('Remove from shortlist');
  await app.setOnline(true);
  await waitForAccountIds([]);
});

test('signing out clears the shortlist from the phone', async () => {
  await saveToAccount([listing]);
  await renderApp({ user: buyer, route: ['Shortlist'] });
  await findCard(listing);
  await pressButton('Back');
  await navigate('Account');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await pressButton('Shortlist');
  expect(await screen.findByText('Your shortlist is empty')).toBeOnTheScreen();
});

test('two stones are compared side by side', async () => {
  const thickListing = await testApi.createListing(seller, {
    thicknessMm: 30,
    priceMin: 200,
  });
  await saveToAccount([listing, thickListing]);
  await renderApp({ user: buyer, route: ['Shortlist'] });
  await pressButton('Compare side by side');
  expect(await screen.findByText('Lowest price')).toBeOnTheScreen();
  expect(screen.getAllByText('Thickness')).toHaveLength(2);
});

test('a long shortlist asks which stones to compare', async () => {
  const listings = await Promise.all(
    Array.from({ length: 5 }, () => testApi.createListing(seller)),
  );
  await saveToAccount(listings);
  await renderApp({ user: buyer, route: ['Shortlist'] });
  await pressButton('Compare side by side');
  for (const checkbox of screen.getAllByRole('checkbox').slice(0, 3)) {
    await userEvent.press(checkbox);
  }
  await pressButton('Compare 3 stones');
  expect(await screen.findAllByText('Seller')).toHaveLength(3);
});
