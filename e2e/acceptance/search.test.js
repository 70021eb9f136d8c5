import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { searchApi } from '../../src/features/search/searchApi';
import { createUniqueName, navigate, renderApp, testApi } from '../support';
import { chooseCity, pressButton } from '../support/actions';

const PLACEHOLDER = 'Search marble, granite, firms';

const enterQuery = async query =>
  userEvent.paste(
    await screen.findByRole('searchbox', { name: PLACEHOLDER }),
    query,
  );

const openSearchIn = async city => {
  const app = await renderApp();
  await chooseCity(city);
  await navigate('Search');
  return app;
};

const publishInPune = async titlePrefix =>
  testApi.createListing(await testApi.createSeller(), {
    title: createUniqueName(titlePrefix),
  });

const getUniqueWord = name => name.split(' ').at(-1).toLowerCase();

const findResult = name => screen.findByRole('button', { name });

test('a misspelled query from Home finds the stone and shows the correction', async () => {
  const { title } = await publishInPune('Makrana White');
  await renderApp();
  await chooseCity('Pune');

  await pressButton(PLACEHOLDER);
  await enterQuery(`makarana ${getUniqueWord(title)}`);

  await findResult(title);
  expect(
    screen.getByText(`Showing makrana ${getUniqueWord(title)} in Pune`),
  ).toBeOnTheScreen();
});

test('no matches in the city leads to a search of all India', async () => {
  const { title } = await publishInPune('Granite');
  await openSearchIn('Shimla');

  await enterQuery(title);
  await screen.findByText('No matches in Shimla');
  await pressButton('Search all India');

  expect(await findResult(title)).toBeOnTheScreen();
});

test('the Firms tab finds a firm by name', async () => {
  const { firm } = await testApi.createSeller();
  await renderApp({ route: ['Search'] });

  await enterQuery(firm.name);
  await userEvent.press(screen.getAllByRole('tab', { name: 'Firms' })[0]);

  expect(await findResult(firm.name)).toBeOnTheScreen();
});

test('the Categories tab opens the list of a category named in Hindi', async () => {
  await renderApp({ route: ['Search', { tab: 'categories' }] });

  await enterQuery('संगमरमर');
  await pressButton('Marble');

  expect(await screen.findByText('Marble across India')).toBeOnTheScreen();
});

test('a search whose result was opened is offered again after a restart', async () => {
  const { title } = await publishInPune('Granite');
  const app = await renderApp({ route: ['Search'] });
  await enterQuery(getUniqueWord(title));
  await pressButton(title);

  await app.restart({ route: ['Search'] });
  await pressButton(getUniqueWord(title));

  expect(await findResult(title)).toBeOnTheScreen();
});

test('a failed search offers a retry instead of "No matches"', async () => {
  const app = await openSearchIn('Pune');
  await app.setOnline(false);

  await enterQuery('granite');

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText(/No matches/)).not.toBeOnTheScreen();
});

test("an earlier query's late response does not replace the results", async () => {
  const [earlier, later] = await Promise.all([
    publishInPune('Granite'),
    publishInPune('Granite'),
  ]);
  const { store } = await renderApp({ route: ['Search'] });
  await enterQuery(earlier.title);
  await findResult(earlier.title);
  await enterQuery(later.title);
  await findResult(later.title);

  const lateRequest = store.dispatch(
    searchApi.endpoints.getSearchPages.initiate(
      { q: earlier.title, tab: 'products' },
      { forceRefetch: true, subscribe: false },
    ),
  );
  await waitFor(async () => expect((await lateRequest).isSuccess).toBe(true));

  expect(screen.getByRole('button', { name: later.title })).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: earlier.title }),
  ).not.toBeOnTheScreen();
});

test('markup in a query is shown as text', async () => {
  const { title } = await publishInPune('Granite');
  await renderApp({ route: ['Search'] });

  await enterQuery(`<${getUniqueWord(title)}> & {{a}}`);

  expect(
    await screen.findByText(`<${getUniqueWord(title)}> & {{a}}`),
  ).toBeOnTheScreen();
});
