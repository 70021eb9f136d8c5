import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createUniqueName, navigate, renderApp, testApi } from '../support';
import { chooseCity, pressButton } from '../support/actions';

const pressRadio = async name =>
  userEvent.press(await screen.findByRole('radio', { name }));

const findCard = listing =>
  screen.findByRole('button', { name: listing.title });

const queryCard = listing =>
  screen.queryByRole('button', { name: listing.title });

const openProductsIn = async cityName => {
  await renderApp();
  await chooseCity(cityName);
  await navigate('ProductList');
};

/** Opens the product list of a new firm with one listing for each entry of `listingFields`. */
const openCatalogue = async listingFields => {
  const seller = await testApi.createSeller();
  const listings = [];
  for (const fields of listingFields) {
    listings.push(
      await testApi.createListing(seller, {
        title: createUniqueName('Lot'),
        ...fields,
      }),
    );
  }
  await renderApp({ route: ['ProductList', { firmId: seller.firm.id }] });
  await findCard(listings[0]);
  return listings;
};

test("check 6: filtering by city and Granite shows only that city's granite", async () => {
  const localSeller = await testApi.createSeller({ city: 'dehradun' });
  const granite = await testApi.createListing(localSeller);
  const marble = await testApi.createListing(localSeller, {
    categoryId: 'marble',
  });
  const otherCityGranite = await testApi.createListing(
    await testApi.createSeller({ city: 'patna' }),
  );
  await openProductsIn('Imphal');

  await pressButton('Filters');
  await pressButton('City');
  await userEvent.paste(screen.getByRole('searchbox'), 'dehradun');
  await pressRadio(/^Dehradun/);
  await userEvent.press(
    within(screen.getByLabelText('Category')).getByRole('radio', {
      name: 'Granite',
    }),
  );
  await pressButton('Show results');

  await screen.findByText('Granite in Dehradun');
  await findCard(granite);
  expect(queryCard(marble)).not.toBeOnTheScreen();
  expect(queryCard(otherCityGranite)).not.toBeOnTheScreen();
});

test.each([
  ['Price per sq ft, Min', '₹ १,०००', { priceMin: 1200 }, { priceMin: 90 }],
  ['Thickness, Max', '18', { thicknessMm: 16 }, { thicknessMm: 30 }],
])(
  '"%s" of %s excludes a listing outside the range',
  async (label, text, matchingFields, otherFields) => {
    const [matching, other] = await openCatalogue([
      matchingFields,
      otherFields,
    ]);

    await pressButton('Filters');
    await userEvent.paste(screen.getByLabelText(label), text);
    await pressButton('Show results');

    await screen.findByText('Filters · 1');
    await findCard(matching);
    expect(queryCard(other)).not.toBeOnTheScreen();
  },
);

test('a maximum below the minimum is refused', async () => {
  await openProductsIn('Imphal');

  await pressButton('Filters');
  await userEvent.paste(screen.getByLabelText('Price per sq ft, Min'), '200');
  await userEvent.paste(screen.getByLabelText('Price per sq ft, Max'), '50');
  await pressButton('Show results');

  expect(
    await screen.findByText('Must not be less than the minimum.'),
  ).toBeOnTheScreen();
});

test('an empty result offers to clear the filters', async () => {
  const [listing] = await openCatalogue([{ finish: 'polished' }]);
  await pressButton('Filters');
  await pressRadio('Flamed');
  await pressButton('Show results');

  await pressButton('Clear filters');

  expect(await findCard(listing)).toBeOnTheScreen();
});

test('sorting by lowest price puts the cheapest first', async () => {
  const listings = await openCatalogue([{ priceMin: 60 }, { priceMin: 300 }]);

  await pressButton('Sort by: Newest');
  await pressRadio('Lowest price');

  await waitFor(() =>
    expect(
      screen.getAllByText(/^Lot /).map(title => title.props.children),
    ).toEqual(listings.map(listing => listing.title)),
  );
});

test('a city without listings leads to sellers who deliver there', async () => {
  const listing = await testApi.createListing(
    await testApi.createSeller({ city: 'kishangarh', deliveryStates: ['11'] }),
  );
  await openProductsIn('Gangtok');
  await screen.findByText('Nothing listed here yet');

  await pressButton('More sellers deliver to Gangtok');

  expect(await findCard(listing)).toBeOnTheScreen();
});

test('widening to 100 km adds a neighbouring town', async () => {
  const listing = await testApi.createListing(
    await testApi.createSeller({ city: 'cuttack' }),
  );
  await openProductsIn('Bhubaneswar');

  await pressButton('Look within 100 km');

  expect(await findCard(listing)).toBeOnTheScreen();
});

test("Home keeps its category tiles when its products can't load", async () => {
  const app = await renderApp();
  await app.setOnline(false);

  await chooseCity('Imphal');

  await screen.findAllByText("This will load as soon as you're back online.");
  expect(screen.getByRole('button', { name: 'Marble' })).toBeOnTheScreen();
});
