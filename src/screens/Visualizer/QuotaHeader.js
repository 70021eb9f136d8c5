import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common';
import { colors, spacing } from '../../constants';

/** A section title with the generations left today, once `remainingCount` is known. */
export const QuotaHeader = ({ title, remainingCount }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Text variant="subheading" role="heading" style={styles.title}>
        {title}
      </Text>
      {remainingCount !== undefined && (
        <Text variant="caption" weight="semibold" color={colors.primary}>
          {t('visualizer.remaining', { count: remainingCount })}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
