import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton, signInThroughApp } from '../support/actions';

test('another seller who signs in after expiry gets neither the open editor nor its draft', async () => {
  const seller = await testApi.createSeller();
  const nextSeller = await testApi.createSeller();
  await renderApp({ user: seller, route: ['ListingEditor'] });
  await userEvent.paste(await screen.findByLabelText('Title'), 'Private lot');
  await pressButton('Category');
  const categoryOption = await screen.findByRole('radio', { name: 'Granite' });
  await testApi.post('/auth/sign-out', seller);
  await userEvent.press(categoryOption);

  await signInThroughApp(nextSeller.user.phone);

  await waitFor(() =>
    expect(
      screen.queryByText('New listing', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  const { items } = await testApi.get('/me/firm/listings', nextSeller);
  expect(items).toEqual([]);
});
