import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing, tones } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { Icon } from './Icon';
import { Text } from './Text';

export const OfflineBanner = () => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <View style={styles.banner}>
      <Icon name="wifi-off" size="sm" color={tones.amber.text} />
      <Text
        variant="caption"
        weight="semibold"
        color={tones.amber.text}
        role="alert"
        aria-live="polite"
        style={styles.message}
      >
        {t('common.states.offlineBanner')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: tones.amber.fill,
  },
  message: { flexShrink: 1 },
});
