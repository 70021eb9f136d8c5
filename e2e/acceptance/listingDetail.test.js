import { randomUUID } from 'node:crypto';
import { screen, userEvent } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

let seller;
let listing;

beforeAll(async () => {
  seller = await testApi.createSeller();
  listing = await testApi.createListing(seller, {
    priceMin: 100,
    gstPercent: 18,
    thicknessMm: 18,
    stockSqft: 1000,
    specs: [{ key: 'Slab size', value: '9 × 5 ft' }],
  });
});

const openListing = options =>
  renderApp({
    route: ['ListingDetail', { listingId: listing.id }],
    ...options,
  });

const estimateArea = async area => {
  await pressButton('Estimate my cost');
  await userEvent.paste(screen.getByLabelText('Area to cover'), area);
};

test('shows the price, specifications and verified firm', async () => {
  await openListing();

  await screen.findByText('₹100 / sq ft + 18% GST');
  expect(screen.getByText('9 × 5 ft')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: seller.firm.name }),
  ).toHaveTextContent(/GST verified/);
});

test('a photo opens in the viewer', async () => {
  await openListing();

  await pressButton('Open photo 1 of 1');

  expect(await screen.findByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('a missing listing says that it is no longer available', async () => {
  await renderApp({ route: ['ListingDetail', { listingId: randomUUID() }] });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('the estimate totals the area, wastage and GST', async () => {
  await openListing();

  await estimateArea('1,200');

  expect(await screen.findByText('₹1,55,760')).toBeOnTheScreen();
});

test('the estimate warns when the quantity exceeds the stock', async () => {
  await openListing();

  await estimateArea('1,200');

  expect(
    await screen.findByText(/lists only 1,000 sq ft in stock/),
  ).toBeOnTheScreen();
});

test('the estimate fills in the enquiry', async () => {
  await openListing({ user: await testApi.createUser() });
  await estimateArea('1200');

  await pressButton('Enquire for this quantity');

  expect(
    await screen.findByDisplayValue(/I need about 1,320 sq ft of/),
  ).toBeOnTheScreen();
});
