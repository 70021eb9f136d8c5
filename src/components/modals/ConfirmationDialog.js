import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { Button } from '../common/Button';
import { IconCircle } from '../common/IconCircle';
import { OfflineHint } from '../common/OfflineHint';
import { Text } from '../common/Text';
import { ModalOverlay } from './ModalOverlay';

/** `children` are shown between the body and the buttons, for a field or an error. */
export const ConfirmationDialog = ({
  visible,
  icon = 'help-circle-outline',
  title,
  body,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  requiresNetwork = false,
  onConfirm,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();

  return (
    <ModalOverlay visible={visible} onClose={onCancel} style={styles.layer}>
      <ScrollView
        role="alertdialog"
        keyboardShouldPersistTaps="handled"
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <View style={styles.message}>
          <IconCircle icon={icon} tone={destructive ? 'red' : 'teal'} large />
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          {Boolean(body) && (
            <Text color={colors.textSecondary} align="center">
              {body}
            </Text>
          )}
        </View>
        {children}
        <View style={styles.buttons}>
          {requiresNetwork && <OfflineHint />}
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            loading={loading}
            requiresNetwork={requiresNetwork}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            onPress={() => onCancel()}
          />
        </View>
      </ScrollView>
    </ModalOverlay>
  );
};

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.dialogMaxWidth,
    marginVertical: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.md },
  message: { alignItems: 'center', gap: spacing.md },
  buttons: { gap: spacing.xs },
});
