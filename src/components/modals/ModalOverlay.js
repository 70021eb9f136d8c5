import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
} from 'react-native';
import { useSelector } from 'react-redux';
import { colors } from '../../constants';
import { selectIsSessionExpired } from '../../features/auth/authSlice';

/** A dimmed modal layer that closes on a backdrop press and on Android's back button. */
export const ModalOverlay = ({ visible, onClose, style, children }) => {
  // An open modal would cover the sign-in screen that renews the session.
  const isSessionExpired = useSelector(selectIsSessionExpired);

  return (
    <Modal
      visible={visible && !isSessionExpired}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        accessible={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
