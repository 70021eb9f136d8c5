import { act, screen, userEvent } from '@testing-library/react-native';
import { createPhoneNumber, renderApp, testApi } from '../support';
import {
  enterCode,
  pressButton,
  requestCode,
  signInThroughApp,
} from '../support/actions';

const openSignIn = async () => {
  const app = await renderApp({ route: ['Account'] });
  await pressButton('Sign in');
  return app;
};

const getWrongCode = code => (code === '000000' ? '111111' : '000000');

const lockCode = async phone => {
  const wrongCode = getWrongCode(await requestCode(phone));
  for (let attemptNumber = 1; attemptNumber < 5; attemptNumber += 1) {
    await enterCode(wrongCode);
    await screen.findByText(/That code isn't right/);
  }
  await enterCode(wrongCode);
};

test('a correct code signs the user in and stores the token in the keychain', async () => {
  const phone = createPhoneNumber();
  const { device } = await openSignIn();

  await signInThroughApp(phone);

  await screen.findByText('Add your name');
  const token = await device.tokenStore.readToken();
  expect(await testApi.get('/me', { token })).toMatchObject({ phone });
});

test('check 2: five wrong codes lock the code and offer a new one', async () => {
  await openSignIn();

  await lockCode(createPhoneNumber());

  expect(
    await screen.findByRole('button', { name: 'Request a new code' }),
  ).toBeEnabled();
  expect(screen.queryByLabelText('6-digit code')).toBeNull();
});

test('a new code works after the previous one was locked', async () => {
  const phone = createPhoneNumber();
  await openSignIn();
  await lockCode(phone);

  await pressButton('Request a new code');
  await screen.findByLabelText('6-digit code');
  await enterCode(await testApi.readSmsCode(phone));

  expect(await screen.findByText('Add your name')).toBeOnTheScreen();
});

test('a code read from the SMS is verified without typing', async () => {
  const { device } = await openSignIn();
  const code = await requestCode(createPhoneNumber());

  await act(async () => device.smsCode.emit(code));

  expect(await screen.findByText('Add your name')).toBeOnTheScreen();
});

test('a foreign number is refused with the reason', async () => {
  await openSignIn();

  await userEvent.paste(
    await screen.findByLabelText('Mobile number'),
    '+14155550123',
  );
  await pressButton('Send code');

  expect(
    await screen.findByText(/only with Indian \(\+91\) numbers/),
  ).toBeOnTheScreen();
});

test('a sixth send within the hour shows the wait and keeps the number', async () => {
  const phone = createPhoneNumber();
  for (let sendCount = 0; sendCount < 5; sendCount += 1) {
    await testApi.post('/auth/send-code', undefined, { phone });
  }
  await openSignIn();

  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  await pressButton('Send code');

  await screen.findByText(/Too many codes were requested\. Try again in/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(phone);
});

test('a send that gets no response asks to try again and keeps the number', async () => {
  const phone = createPhoneNumber();
  await openSignIn();
  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  const workingFetch = global.fetch;
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockImplementation((request, options) =>
      request.url.endsWith('/auth/send-code')
        ? Promise.reject(new TypeError('Network request failed'))
        : workingFetch(request, options),
    );

  await pressButton('Send code');

  await screen
    .findByText(/Couldn't reach Shila/)
    .finally(() => fetchSpy.mockRestore());
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(phone);
});

test('a code entered offline is kept and verified after reconnecting', async () => {
  const app = await openSignIn();
  const code = await requestCode(createPhoneNumber());
  await app.setOnline(false);
  await enterCode(code);
  await screen.findByText(/Couldn't reach Shila/);

  await app.setOnline(true);
  await pressButton('Verify');

  expect(await screen.findByText('Add your name')).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const app = await renderApp({ user: await testApi.createUser() });

  await app.restart({ route: ['Account'] });

  expect(
    await screen.findByRole('button', { name: 'Sign out' }),
  ).toBeOnTheScreen();
});

describe('an expired token', () => {
  const saveNameWithRevokedToken = async () => {
    const user = await testApi.createUser();
    const app = await renderApp({ user, route: ['Account'] });
    await pressButton(/Add your name/);
    await userEvent.paste(
      await screen.findByLabelText('Your name'),
      'Asha Rao',
    );
    await testApi.post('/auth/sign-out', user);
    await pressButton('Save');
    await screen.findByText('Sign in again');
    return { ...app, phone: user.user.phone };
  };

  test('completes the interrupted request after sign-in', async () => {
    const { phone } = await saveNameWithRevokedToken();

    await signInThroughApp(phone);

    expect(await screen.findByText('Asha Rao')).toBeOnTheScreen();
  });

  test('does not repeat the request for a different user', async () => {
    const { device } = await saveNameWithRevokedToken();

    await signInThroughApp(createPhoneNumber());

    await screen.findByText('Add your name');
    const token = await device.tokenStore.readToken();
    expect((await testApi.get('/me', { token })).displayName).toBeNull();
  });

  test('signs the user out when sign-in is dismissed', async () => {
    const { device } = await saveNameWithRevokedToken();

    await pressButton('Back');

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await device.tokenStore.readToken()).toBeNull();
  });
});
