import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '../../constants';
import { getErrorMessage } from '../../utils';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 2 * sizes.touchTarget;

const ToastBody = ({ icon, message, fill = colors.primaryDark }) => (
  <View style={[styles.toast, { backgroundColor: fill }]}>
    <Icon name={icon} size="md" color={colors.textOnPrimary} />
    <Text color={colors.textOnPrimary} style={styles.message}>
      {message}
    </Text>
  </View>
);

const TOAST_CONFIG = {
  success: ({ text1 }) => (
    <ToastBody icon="check-circle-outline" message={text1} />
  ),
  info: ({ text1 }) => <ToastBody icon="information-outline" message={text1} />,
  error: ({ text1 }) => (
    <ToastBody
      icon="alert-circle-outline"
      message={text1}
      fill={colors.error}
    />
  ),
};

/** `type` is `success`, `info` or `error`. An open sheet or dialog covers the toast. */
export const showToast = (message, type = 'success') => {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
};

export const showErrorToast = error =>
  showToast(getErrorMessage(error), 'error');

export const ToastHost = () => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    ...shadows.raised,
  },
  message: { flexShrink: 1 },
});
