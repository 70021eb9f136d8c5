import { screen } from '@testing-library/react-native';
import { renderApp, testApi } from '../support';
import { pressButton } from '../support/actions';

jest.mock('../../src/services/socket', () => ({ openSocket: () => () => {} }));

test('the result of a preview arrives without a socket', async () => {
  await renderApp({ user: await testApi.createUser(), route: ['Visualize'] });

  await pressButton('Stone photo from the gallery');
  await screen.findByText('From your gallery');
  await pressButton('Generate');

  expect(await screen.findByRole('slider')).toBeOnTheScreen();
});
