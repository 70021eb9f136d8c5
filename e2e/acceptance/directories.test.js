import { screen, waitFor } from '@testing-library/react-native';
import { createUniqueName, navigate, renderApp, testApi } from '../support';
import { chooseCity, pressButton } from '../support/actions';

const findButton = name => screen.findByRole('button', { name });

const queryButton = name => screen.queryByRole('button', { name });

const createService = (seller, categoryId) =>
  testApi.createListing(seller, {
    kind: 'service',
    categoryId,
    title: createUniqueName('Service'),
    priceMin: 9000,
    priceUnit: 'trip',
  });

const openInCity = async (cityName, routeName) => {
  await renderApp();
  await chooseCity(cityName);
  await navigate(routeName);
};

test("the firm directory lists the city's verified firms only", async () => {
  const verified = await testApi.createSeller({ city: 'ranchi' });
  const pending = await testApi.createPendingSeller({ city: 'ranchi' });
  const distant = await testApi.createSeller({ city: 'madurai' });

  await openInCity('Ranchi', 'Firms');

  await findButton(verified.firm.name);
  expect(queryButton(pending.firm.name)).not.toBeOnTheScreen();
  expect(queryButton(distant.firm.name)).not.toBeOnTheScreen();
});

test('the firm directory filters by type', async () => {
  const trader = await testApi.createSeller({ city: 'raipur', type: 'trader' });
  const supplier = await testApi.createSeller({
    city: 'raipur',
    type: 'supplier',
  });
  await openInCity('Raipur', 'Firms');
  await findButton(supplier.firm.name);

  await pressButton('Trader');

  await findButton(trader.firm.name);
  await waitFor(() =>
    expect(queryButton(supplier.firm.name)).not.toBeOnTheScreen(),
  );
});

test('a firm profile shows its GSTIN, products and services', async () => {
  const seller = await testApi.createSeller();
  const product = await testApi.createListing(seller);
  const service = await createService(seller, 'transport');

  await renderApp({ route: ['FirmProfile', { firmId: seller.firm.id }] });

  await findButton(product.title);
  await findButton(service.title);
  expect(screen.getByText(seller.firm.gstin)).toBeOnTheScreen();
});

test('a long list of delivery states opens in full', async () => {
  const seller = await testApi.createSeller({
    deliveryStates: ['08', '24', '27', '29', '32'],
  });
  await renderApp({ route: ['FirmProfile', { firmId: seller.firm.id }] });

  await pressButton(/^Delivers to/);

  expect(await screen.findByText('Kerala')).toBeOnTheScreen();
});

test("a service type leads to the city's providers and their detail", async () => {
  const seller = await testApi.createSeller({
    city: 'guwahati',
    type: 'service_provider',
  });
  const crane = await createService(seller, 'cranes');
  const transport = await createService(seller, 'transport');
  await openInCity('Guwahati', 'ServiceDirectory');

  await pressButton('Cranes');
  await findButton(crane.title);
  expect(queryButton(transport.title)).not.toBeOnTheScreen();
  await pressButton(crane.title);

  expect(await screen.findByText('About this service')).toBeOnTheScreen();
});

test.each([
  ['Look within 100 km', { city: 'kochi' }],
  [
    'More sellers deliver to Thrissur',
    { city: 'makrana', deliveryStates: ['32'] },
  ],
])('"%s" widens the firm directory', async (buttonName, firmFields) => {
  const seller = await testApi.createSeller(firmFields);
  await openInCity('Thrissur', 'Firms');

  await pressButton(buttonName);

  expect(await findButton(seller.firm.name)).toBeOnTheScreen();
});
