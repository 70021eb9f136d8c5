import { screen, userEvent } from '@testing-library/react-native';
import { createTestDevice, renderApp } from '../support';
import { chooseCity, pressButton } from '../support/actions';

const BANDRA = { status: 'granted', latitude: 19.06, longitude: 72.84 };

const createDeviceAt = position => {
  const device = createTestDevice();
  device.location.getCurrentPosition.mockResolvedValue(position);
  return device;
};

const findCityButton = city =>
  screen.findByRole('button', { name: `Change city, ${city}` });

test('the first launch shows all of India without asking for location permission', async () => {
  const { device } = await renderApp();

  await findCityButton('All India');
  expect(device.location.getCurrentPosition.mock.calls).toEqual([
    [{ shouldPrompt: false }],
  ]);
});

test("the first launch uses the device's city when permission is granted", async () => {
  await renderApp({ device: createDeviceAt(BANDRA) });

  expect(await findCityButton('Mumbai')).toBeOnTheScreen();
});

test("the chosen city survives a restart and overrides the device's", async () => {
  const app = await renderApp({ device: createDeviceAt(BANDRA) });
  await chooseCity('Poona');
  await findCityButton('Pune');

  await app.restart();

  expect(await findCityButton('Pune')).toBeOnTheScreen();
});

test('the picker selects the city of the current location', async () => {
  const { device } = await renderApp({ route: ['CityPicker'] });
  device.location.getCurrentPosition.mockResolvedValue(BANDRA);

  await pressButton('Use my current location');

  expect(await findCityButton('Mumbai')).toBeOnTheScreen();
});

test('a denied permission leaves the manual picker usable', async () => {
  await renderApp({ route: ['CityPicker'] });

  await pressButton('Use my current location');
  await screen.findByText(/Location permission wasn't given/);
  await userEvent.press(screen.getByRole('radio', { name: /^Delhi/ }));

  expect(await findCityButton('Delhi')).toBeOnTheScreen();
});

test('a blocked permission offers the system settings', async () => {
  await renderApp({
    device: createDeviceAt({ status: 'blocked' }),
    route: ['CityPicker'],
  });

  await pressButton('Use my current location');

  expect(
    await screen.findByRole('button', { name: 'Open settings' }),
  ).toBeOnTheScreen();
});
