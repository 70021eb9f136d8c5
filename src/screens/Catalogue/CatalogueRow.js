import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  IconButton,
  PriceText,
  RemoteImage,
  StatusChip,
  Text,
  Touchable,
} from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';
import {
  formatPrice,
  formatQuantity,
  formatThickness,
  getFieldErrorMessage,
  joinDetails,
} from '../../utils';

const STATUS_TONES = { published: 'green', draft: 'grey', hidden: 'red' };

const describeListing = (listing, t) =>
  joinDetails([
    listing.finish
      ? t(`enums.finish.${listing.finish}`)
      : t(`enums.category.${listing.categoryId}`),
    listing.thicknessMm && formatThickness(listing.thicknessMm),
    Number.isFinite(listing.stockSqft) &&
      formatQuantity(listing.stockSqft, 'sqft'),
  ]);

/** An item of GET /me/firm/listings. `refusalCode` says why it blocked the last bulk action. */
export const CatalogueRow = ({
  listing,
  isSelecting,
  isSelected,
  isReadOnly,
  refusalCode,
  onOpen,
  onDuplicate,
  onToggle,
}) => {
  const { t } = useTranslation();
  const statusLabel = t(`catalogue.status.${listing.status}`);
  const isHidden = listing.status === 'hidden';
  const problem = refusalCode
    ? getFieldErrorMessage(refusalCode)
    : isHidden && t('catalogue.hiddenReason', { reason: listing.hiddenReason });

  return (
    <Card
      padded={false}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Touchable
        label={listing.title}
        accessibilityHint={joinDetails([
          statusLabel,
          formatPrice(listing),
          problem,
        ])}
        {...(isSelecting && { role: 'checkbox', 'aria-checked': isSelected })}
        onPress={isSelecting ? onToggle : onOpen}
        onLongPress={isReadOnly ? undefined : onToggle}
        style={styles.content}
      >
        <RemoteImage url={listing.thumbnailUrl} style={styles.thumbnail} />
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text variant="label" numberOfLines={2}>
              {listing.title}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {describeListing(listing, t)}
            </Text>
          </View>
          <View style={styles.priceRow}>
            <PriceText
              variant="label"
              priceMin={listing.priceMin}
              priceMax={listing.priceMax}
              priceUnit={listing.priceUnit}
            />
            <StatusChip
              label={statusLabel}
              tone={STATUS_TONES[listing.status]}
            />
          </View>
          {Boolean(problem) && (
            <Text variant="caption" color={colors.error} numberOfLines={3}>
              {problem}
            </Text>
          )}
        </View>
        {isSelecting && (
          <View style={styles.checkbox}>
            <Icon
              name={
                isSelected
                  ? 'checkbox-marked-circle'
                  : 'checkbox-blank-circle-outline'
              }
              color={isSelected ? colors.primary : colors.inputBorder}
            />
          </View>
        )}
      </Touchable>
      {!isSelecting && !isHidden && !isReadOnly && (
        <IconButton
          icon="content-copy"
          label={t('catalogue.duplicate', { title: listing.title })}
          onPress={onDuplicate}
          style={styles.duplicate}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.transparent },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  thumbnail: {
    width: sizes.uploadThumbnail,
    height: sizes.uploadThumbnail,
    borderRadius: radii.thumbnail,
  },
  text: { flex: 1, justifyContent: 'space-between', gap: spacing.xs },
  heading: { gap: spacing.xxs, paddingRight: spacing.xxl },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  checkbox: { position: 'absolute', top: spacing.md, right: spacing.md },
  duplicate: { position: 'absolute', top: spacing.xxs, right: spacing.xxs },
});
