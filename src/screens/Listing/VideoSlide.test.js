import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { DeviceContext } from '../../components/providers/DeviceContext';
import { VideoSlide } from './VideoSlide';

const store = configureStore({
  reducer: () => ({ connectivity: { isOnline: true } }),
});
const device = { VideoPlayer: props => <View {...props} /> };

const Wrapper = ({ children }) => (
  <Provider store={store}>
    <DeviceContext value={device}>{children}</DeviceContext>
  </Provider>
);

const renderSlide = () =>
  render(<VideoSlide url="/media/lot.mp4" isActive />, { wrapper: Wrapper });

const pressPlay = () =>
  fireEvent.press(screen.getByRole('button', { name: 'Play video' }));

test('mounts the player only after a press', () => {
  renderSlide();
  expect(screen.queryByLabelText('Video')).not.toBeOnTheScreen();
  pressPlay();
  expect(screen.getByLabelText('Video')).toHaveProp('isPaused', false);
});

test('pauses when the slide is no longer active', () => {
  renderSlide();
  pressPlay();
  screen.rerender(<VideoSlide url="/media/lot.mp4" isActive={false} />);
  expect(screen.getByLabelText('Video')).toHaveProp('isPaused', true);
});

test('offers to play again after a playback error', () => {
  renderSlide();
  pressPlay();
  fireEvent(screen.getByLabelText('Video'), 'error');
  expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
});
