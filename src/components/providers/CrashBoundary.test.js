import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { configureStore } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/rootReducer';
import { CrashBoundary } from './CrashBoundary';

test('a render error offers a way back that remounts the app', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failure');
  });
  render(
    <Provider store={configureStore({ reducer: rootReducer })}>
      <CrashBoundary>
        <Content />
      </CrashBoundary>
    </Provider>,
  );

  Content.mockReturnValue(<Text>Home</Text>);
  await userEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
