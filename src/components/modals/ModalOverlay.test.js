import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Provider } from 'react-redux';
import { authSlice } from '../../features/auth/authSlice';
import { ModalOverlay } from './ModalOverlay';

/** Returns the overlay's `onClose` mock. */
const pressBackdrop = ({ isKeyboardVisible }) => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  const onClose = jest.fn();
  render(
    <Provider store={configureStore({ reducer: { auth: authSlice.reducer } })}>
      <ModalOverlay visible onClose={onClose} />
    </Provider>,
  );
  fireEvent.press(
    screen.getByTestId('modal-backdrop', { includeHiddenElements: true }),
  );
  return onClose;
};

test('a backdrop press closes the modal', () => {
  expect(pressBackdrop({ isKeyboardVisible: false })).toHaveBeenCalled();
});

test('a backdrop press keeps the modal open while the keyboard is visible', () => {
  expect(pressBackdrop({ isKeyboardVisible: true })).not.toHaveBeenCalled();
});
