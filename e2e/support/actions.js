import { screen, userEvent } from '@testing-library/react-native';
import { navigate, testApi } from '.';

/** Waits for an enabled button named `name` and presses it. */
export const pressButton = async name =>
  userEvent.press(await screen.findByRole('button', { name, disabled: false }));

/** Submits `phone` on the sign-in screen and resolves to the code of its SMS. */
export const requestCode = async phone => {
  await userEvent.paste(await screen.findByLabelText('Mobile number'), phone);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  return testApi.readSmsCode(phone);
};

export const enterCode = code =>
  userEvent.paste(screen.getByLabelText('6-digit code'), code);

/** Completes the sign-in screens, which must be open or opening. */
export const signInThroughApp = async phone =>
  enterCode(await requestCode(phone));

/** Chooses the first city that matches `query` in the city picker. */
export const chooseCity = async query => {
  await navigate('CityPicker');
  await userEvent.paste(
    await screen.findByLabelText('Search for a city or town'),
    query,
  );
  await userEvent.press(screen.getAllByRole('radio')[0]);
};
