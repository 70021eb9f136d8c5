import { Modal } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsSessionExpired } from '../../features/auth/authSlice';

/** An edge-to-edge Modal that closes on Android's back button. */
export const ModalWindow = ({ visible = true, onClose, ...props }) => {
  // An open modal would cover the sign-in screen that renews the session.
  const isSessionExpired = useSelector(selectIsSessionExpired);

  return (
    <Modal
      visible={visible && !isSessionExpired}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      {...props}
    />
  );
};
