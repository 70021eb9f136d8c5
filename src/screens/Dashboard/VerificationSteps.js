import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconCircle, Text } from '../../components/common';
import { colors, spacing } from '../../constants';

const STEPS = [
  { name: 'submitted', icon: 'check', tone: 'green' },
  { name: 'review', icon: 'clock-outline', tone: 'amber' },
  { name: 'publish', icon: 'storefront-outline', tone: 'grey' },
];

/** Shows a firm that awaits its first verification where it stands. */
export const VerificationSteps = ({ firm }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {STEPS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={styles.step}>
          <IconCircle icon={icon} tone={tone} />
          <View style={styles.text}>
            <Text variant="label">{t(`dashboard.steps.${name}.title`)}</Text>
            <Text variant="caption" color={colors.textSecondary}>
              {t(`dashboard.steps.${name}.body`, { gstin: firm.gstin })}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
