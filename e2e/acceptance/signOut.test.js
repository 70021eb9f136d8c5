import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { navigate, renderApp, testApi } from '../support';
import { pressButton, signInThroughApp } from '../support/actions';

test('signing out removes a picked room photo from the Visualize tab', async () => {
  await renderApp({ user: await testApi.createUser(), route: ['Visualize'] });
  await pressButton('Take a room photo with the camera');
  await screen.findAllByText('Your room 1');

  await navigate('Account');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await navigate('Visualize');

  await screen.findByLabelText('Take a room photo with the camera');
  expect(screen.queryByText('Your room 1')).not.toBeOnTheScreen();
});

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
