import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createTestDevice, renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

/** Returns everything that the app has written to AsyncStorage, as one string. */
const readStorage = async () => {
  const storages = ['state', 'responses'].map(createAsyncStorage);
  return JSON.stringify(
    await Promise.all(
      storages.map(async storage =>
        storage.getMany(await storage.getAllKeys()),
      ),
    ),
  );
};

const openAccount = async () => {
  const user = await testApi.createUser();
  const app = await renderApp({ user, route: ['Account'] });
  await waitFor(async () =>
    expect(await readStorage()).toContain(user.user.phone),
  );
  return { ...app, user };
};

const signOut = async () => {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in' });
};

const deleteAccount = async () => {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  await screen.findByText('Account deleted');
};

const expectNoPrivateData = async ({ device, user }) => {
  await waitFor(async () =>
    expect(await readStorage()).not.toContain(user.user.phone),
  );
  expect(await device.tokenStore.readToken()).toBeNull();
  expect(device.mediaPicker.deletePhotos).toHaveBeenCalled();
};

test('the token is never written to AsyncStorage', async () => {
  const { user } = await openAccount();

  expect(await readStorage()).not.toContain(user.token);
});

test('signing out clears private data from the device', async () => {
  const app = await openAccount();

  await signOut();

  await expectNoPrivateData(app);
});

test('signing out works offline', async () => {
  const app = await openAccount();
  await app.setOnline(false);

  await signOut();

  await expectNoPrivateData(app);
});

test('signing out revokes the token', async () => {
  const { user } = await openAccount();

  await signOut();

  await waitFor(() => expect(testApi.get('/me', user)).rejects.toThrow('401'));
});

test('deleting the account removes it from the server and the device', async () => {
  const app = await openAccount();

  await deleteAccount();

  await expectNoPrivateData(app);
  const newSession = await testApi.signIn(app.user.user.phone);
  expect(newSession.user.id).not.toBe(app.user.user.id);
});

test('a new name is saved and shown', async () => {
  const { user } = await openAccount();

  await pressButton(/Add your name/);
  await userEvent.paste(screen.getByLabelText('Your name'), ' Asha Rao ');
  await pressButton('Save');

  await screen.findByText('Asha Rao');
  expect((await testApi.get('/me', user)).displayName).toBe('Asha Rao');
});

test("the app follows the phone's first supported language", async () => {
  const device = createTestDevice();
  device.locale.getLanguages.mockReturnValue(['mr', 'hi', 'en']);

  await renderApp({ device, route: ['Account'] });

  expect(await screen.findByText('मेरा खाता')).toBeOnTheScreen();
});

test('the selected language survives a restart', async () => {
  const app = await renderApp({ route: ['Account'] });
  await pressButton('Language');
  await userEvent.press(await screen.findByLabelText('हिन्दी'));

  await app.restart({ route: ['Account'] });

  expect(await screen.findByText('मेरा खाता')).toBeOnTheScreen();
});

test('the grievance page names the contact address', async () => {
  await renderApp({ route: ['Account'] });

  await pressButton('Help and grievances');

  expect(
    await screen.findByRole('button', { name: /@shila\.example/ }),
  ).toBeOnTheScreen();
});

test('a user without the moderator role has no admin links', async () => {
  await renderApp({ user: await testApi.createUser(), route: ['Account'] });

  await screen.findByRole('button', { name: 'Sign out' });
  expect(screen.queryByText('Verifications')).not.toBeOnTheScreen();
});
