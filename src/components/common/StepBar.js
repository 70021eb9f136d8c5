import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';

/** `step` starts at 1. */
export const StepBar = ({ step, stepCount }) => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { step, stepCount })}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < step && styles.reachedSegment]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.divider,
  },
  reachedSegment: { backgroundColor: colors.primary },
});
