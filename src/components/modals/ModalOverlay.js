import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
} from 'react-native';
import { colors } from '../../constants';
import { ModalWindow } from './ModalWindow';

/** A dimmed modal layer that closes on a backdrop press. */
export const ModalOverlay = ({ visible, onClose, style, children }) => {
  // A press outside a field means "hide the keyboard", and must not discard the typed text.
  const handleBackdropPress = () =>
    Keyboard.isVisible() ? Keyboard.dismiss() : onClose();

  return (
    <ModalWindow visible={visible} transparent onClose={onClose}>
      <Pressable
        aria-hidden
        accessible={false}
        testID="modal-backdrop"
        onPress={handleBackdropPress}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.layer, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </ModalWindow>
  );
};

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  layer: { flex: 1, pointerEvents: 'box-none' },
});
