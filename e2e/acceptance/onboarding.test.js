import { screen, userEvent } from '@testing-library/react-native';
import { createGstin, createUniqueName, renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

const fillField = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);

const openOnboarding = async () => {
  const user = await testApi.createUser();
  const app = await renderApp({ user, route: ['Account'] });
  await pressButton('Become a seller');
  return { app, user };
};

const completeIdentityStep = async ({
  name = createUniqueName('Stones'),
  gstin = createGstin(),
} = {}) => {
  await fillField('Firm name', name);
  await fillField('GSTIN', gstin);
  await userEvent.press(screen.getByRole('radio', { name: 'Trader' }));
  await pressButton('Continue');
};

const completeContactStep = async () => {
  await pressButton('City');
  await fillField('Search', 'Poona');
  await userEvent.press(await screen.findByRole('radio', { name: /^Pune/ }));
  await fillField('Address', '12 Market Yard Road');
  await pressButton('Continue');
};

test('check 3: a GSTIN with a bad checksum shows an inline error and does not submit', async () => {
  const { user } = await openOnboarding();

  await completeIdentityStep({ gstin: '27AAPFU0939F1ZO' });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /This GSTIN has a typo/,
  );
  expect(screen.queryByText('Address and contact')).toBeNull();
  expect((await testApi.get('/me', user)).firmId).toBeNull();
});

test('a GSTIN is checked as soon as it is complete', async () => {
  await openOnboarding();

  await fillField('GSTIN', '25AAACC1206D1ZK');

  expect(
    await screen.findByText(/aren't a state's GST code/),
  ).toBeOnTheScreen();
});

test('a firm is submitted with its typed values normalised and its certificate', async () => {
  const gstin = createGstin();
  const { user } = await openOnboarding();
  await completeIdentityStep({ gstin: ` ${gstin.toLowerCase()} ` });
  await completeContactStep();
  await pressButton('GST certificate: Gallery');
  await screen.findByText('Uploaded');

  await pressButton('Submit for verification');

  await screen.findByText('Sent for verification');
  expect(await testApi.get('/me/firm', user)).toMatchObject({
    gstin,
    city: 'pune',
    state: '27',
    whatsapp: user.user.phone,
    certificateKey: expect.any(String),
    status: 'pending_verification',
  });
});

test('a GSTIN that another firm holds reopens its step with the values kept', async () => {
  const { firm } = await testApi.createPendingSeller();
  await openOnboarding();
  await completeIdentityStep({ name: 'Second Claimant', gstin: firm.gstin });
  await completeContactStep();

  await pressButton('Submit for verification');

  await screen.findByText(/Another firm on Shila is registered/);
  expect(screen.getByLabelText('Firm name')).toHaveDisplayValue(
    'Second Claimant',
  );
});

test('the draft and its step survive a restart', async () => {
  const { app } = await openOnboarding();
  await completeIdentityStep();
  await fillField('Address', '7 Quarry Lane');

  await app.restart({ route: ['Account'] });
  await pressButton('Become a seller');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue(
    '7 Quarry Lane',
  );
});

test('going back returns to the previous step', async () => {
  await openOnboarding();
  await completeIdentityStep({ name: 'First Step Stones' });
  await screen.findByText('Address and contact');

  await pressButton('Back');

  expect(await screen.findByLabelText('Firm name')).toHaveDisplayValue(
    'First Step Stones',
  );
});

describe('Edit Profile', () => {
  test('a new name goes to review while buyers keep seeing the approved one', async () => {
    const seller = await testApi.createSeller();
    await renderApp({ user: seller, route: ['EditProfile'] });

    await fillField('Firm name', 'Renamed Stones');
    await pressButton('Save and send for review');

    await screen.findByText('Sent for verification');
    expect((await testApi.get(`/firms/${seller.firm.id}`)).name).toBe(
      seller.firm.name,
    );
  });

  test('delivery states are saved without a review', async () => {
    const seller = await testApi.createSeller();
    await renderApp({ user: seller, route: ['EditProfile'] });

    await userEvent.press(
      await screen.findByRole('checkbox', { name: 'All of India' }),
    );
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await testApi.get('/me/firm', seller)).toMatchObject({
      status: 'verified',
      deliveryStates: expect.arrayContaining(['08', '33']),
    });
  });

  test('a rejected firm shows the reason and can be submitted again', async () => {
    const seller = await testApi.createPendingSeller();
    await testApi.rejectFirm(seller.firm, 'The address is incomplete');
    await renderApp({ user: seller, route: ['EditProfile'] });

    await screen.findByText('The address is incomplete');
    await pressButton('Submit again');

    await screen.findByText('Sent for verification');
    expect((await testApi.get('/me/firm', seller)).status).toBe(
      'pending_verification',
    );
  });
});
