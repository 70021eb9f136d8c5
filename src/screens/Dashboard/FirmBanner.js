import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, StatusChip, Text } from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';

const STATUS_CHIPS = {
  pending_verification: { tone: 'amber', icon: 'clock-outline' },
  verified: { tone: 'green', icon: 'check-decagram' },
  rejected: { tone: 'red', icon: 'close-circle-outline' },
  suspended: { tone: 'red', icon: 'cancel' },
};

export const FirmBanner = ({ firm }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.banner}>
      <Avatar name={firm.name} url={firm.logoUrl} size={sizes.header} />
      <View style={styles.text}>
        <Text
          variant="heading"
          role="heading"
          color={colors.textOnPrimary}
          numberOfLines={3}
        >
          {firm.name}
        </Text>
        <StatusChip
          label={t(`dashboard.status.${firm.status}`)}
          {...STATUS_CHIPS[firm.status]}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
