import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailTable, Notice, Text } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { formatNumber, formatPriceRange, formatQuantity } from '../../utils';

const KG_PER_TON = 1000;

const formatWeight = (weightKg, t) =>
  weightKg < KG_PER_TON
    ? t('listing.estimate.kilograms', {
        weight: formatNumber(Math.ceil(weightKg)),
      })
    : formatQuantity(Number((weightKg / KG_PER_TON).toFixed(1)), 'ton');

export const CostBreakdown = ({ listing, estimate }) => {
  const { t } = useTranslation();
  const { gstPercent, stockSqft } = listing;
  const hasGst = Number.isFinite(gstPercent);
  const formatCost = name =>
    formatPriceRange(estimate.min[name], estimate.max[name]);
  const rows = [
    {
      label: t('listing.estimate.quantity'),
      value: formatQuantity(estimate.quantitySqft, 'sqft'),
    },
    {
      label: t('listing.estimate.subtotal'),
      value: hasGst && formatCost('subtotal'),
    },
    {
      label: t('listing.estimate.gst', { gstPercent }),
      value: hasGst && formatCost('gst'),
    },
    {
      label: t('listing.estimate.weight'),
      value: estimate.weightKg && formatWeight(estimate.weightKg, t),
    },
  ];

  return (
    <View style={styles.breakdown}>
      <View accessible aria-live="polite" style={styles.total}>
        <Text variant="caption" color={colors.primaryTint}>
          {t('listing.estimate.total')}
        </Text>
        <Text variant="display" weight="bold" color={colors.textOnPrimary}>
          {formatCost('total')}
        </Text>
        <Text variant="caption" color={colors.primaryTint}>
          {t(
            hasGst
              ? 'listing.estimate.note'
              : 'listing.estimate.noteWithoutGst',
          )}
        </Text>
      </View>
      <DetailTable rows={rows} />
      {Number.isFinite(stockSqft) && stockSqft < estimate.quantitySqft && (
        <Notice
          tone="amber"
          message={t('listing.estimate.lowStock', {
            stock: formatQuantity(stockSqft, 'sqft'),
          })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  breakdown: { gap: spacing.sm },
  total: {
    gap: spacing.xxs,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
});
