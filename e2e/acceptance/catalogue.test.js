import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

const openCatalogue = seller =>
  renderApp({ user: seller, route: ['Catalogue'] });

const createDraft = (seller, fields) =>
  testApi.post('/listings', seller, {
    title: 'Unfinished lot',
    categoryId: 'granite',
    ...fields,
  });

const getCatalogue = async (seller, cursor) => {
  const { items, nextCursor } = await testApi.get(
    `/me/firm/listings?limit=50${cursor ? `&cursor=${cursor}` : ''}`,
    seller,
  );
  return nextCursor
    ? [...items, ...(await getCatalogue(seller, nextCursor))]
    : items;
};

const selectAll = async expectedCount => {
  await pressButton('Select');
  await pressButton('Select all');
  await screen.findByText(`${expectedCount} selected`);
};

test('a second, similar lot takes Duplicate, its photo and Publish', async () => {
  const seller = await testApi.createSeller();
  const { title } = await testApi.createListing(seller, {
    finish: 'leather',
    thicknessMm: 18,
  });
  await openCatalogue(seller);

  await pressButton(`Duplicate ${title}`);
  await pressButton('Photos: Gallery');
  await screen.findByRole('button', { name: 'Photo 1' });
  await waitFor(() =>
    expect(screen.queryByLabelText(/^Uploading/)).not.toBeOnTheScreen(),
  );
  await pressButton('Publish');

  const getRowCount = () =>
    screen.queryAllByRole('button', { name: `Duplicate ${title}` }).length;
  await waitFor(() => expect(getRowCount()).toBe(2));
  const expectedLot = {
    title,
    finish: 'leather',
    thicknessMm: 18,
    status: 'published',
  };
  expect(await getCatalogue(seller)).toMatchObject([expectedLot, expectedLot]);
});

test('150 prices rise 5% in one action', async () => {
  const seller = await testApi.createSeller();
  for (let index = 0; index < 150; index += 1) {
    await createDraft(seller, { priceMin: 80, priceUnit: 'sqft' });
  }
  await openCatalogue(seller);
  await selectAll(150);

  await pressButton('Prices');
  await userEvent.paste(await screen.findByLabelText('How much'), '5');
  await pressButton('Apply to 150 listings');

  await screen.findByText('150 prices changed');
  const prices = (await getCatalogue(seller)).map(item => item.priceMin);
  expect(prices).toEqual(Array(150).fill(84));
});

test('a refused bulk action succeeds once the listing at fault is left out', async () => {
  const seller = await testApi.createSeller();
  await testApi.createListing(seller, { status: 'draft' });
  await createDraft(seller);
  await openCatalogue(seller);
  await selectAll(2);

  await pressButton('Publish');
  await pressButton('Leave out 1 listing');
  await pressButton('Publish');

  await screen.findByText('1 listing published');
  expect(await getCatalogue(seller)).toMatchObject([
    { status: 'draft' },
    { status: 'published' },
  ]);
});

test('deleting asks first, then empties the catalogue', async () => {
  const seller = await testApi.createSeller();
  await createDraft(seller);
  await openCatalogue(seller);
  await selectAll(1);

  await pressButton('Delete');
  await pressButton('Delete 1 listing');

  expect(await screen.findByText('No listings yet')).toBeOnTheScreen();
});

test('Select all covers only the listings that match the search', async () => {
  const seller = await testApi.createSeller();
  await createDraft(seller, { title: 'Tan Brown' });
  await createDraft(seller, { title: 'Steel Grey' });
  await openCatalogue(seller);
  await screen.findByText('Steel Grey');

  await userEvent.paste(screen.getByLabelText('Search your listings'), 'tan');
  await waitFor(() =>
    expect(screen.queryByText('Steel Grey')).not.toBeOnTheScreen(),
  );
  await selectAll(1);

  expect(screen.getByRole('checkbox', { name: 'Tan Brown' })).toBeChecked();
});

test('the Drafts tab leaves out published listings', async () => {
  const seller = await testApi.createSeller();
  const { title } = await testApi.createListing(seller);
  await createDraft(seller);
  await openCatalogue(seller);

  await userEvent.press(await screen.findByRole('tab', { name: 'Drafts' }));

  await screen.findByText('Unfinished lot');
  expect(screen.queryByText(title)).not.toBeOnTheScreen();
});

test('a hidden listing shows the reason and cannot be duplicated', async () => {
  const seller = await testApi.createSeller();
  const { id } = await testApi.createListing(seller);
  const report = await testApi.post('/reports', await testApi.createUser(), {
    targetType: 'listing',
    targetId: id,
    reason: 'misleading',
  });
  await testApi.post(
    `/admin/reports/${report.id}/resolve`,
    await testApi.getDevSession('moderator'),
    { action: 'hide_listing', reason: 'Copied photos' },
  );

  await openCatalogue(seller);

  await screen.findByText('Hidden by a moderator: Copied photos');
  expect(
    screen.queryByRole('button', { name: /^Duplicate/ }),
  ).not.toBeOnTheScreen();
});

test('a suspended owner opens a listing without a way to edit it', async () => {
  const seller = await testApi.createSeller();
  const { title } = await testApi.createListing(seller);
  await testApi.suspendFirm(seller.firm, 'Fake stock');
  await openCatalogue(seller);

  await pressButton(title);

  await screen.findByRole('heading', { name: title });
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});
