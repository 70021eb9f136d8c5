import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PriceText, Text } from '../../components/common';
import { colors, spacing } from '../../constants';
import { getStoneTitle } from '../../features/previews/stones';

/** The name and price under the photo of a grid card. `trailing` follows the price. */
export const StoneCaption = ({ stone, trailing }) => {
  const { t } = useTranslation();
  const { listing } = stone;

  return (
    <View style={styles.caption}>
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {getStoneTitle(stone)}
      </Text>
      <View style={styles.row}>
        <View style={styles.detail}>
          {listing && (
            <PriceText
              variant="label"
              priceMin={listing.priceMin}
              priceMax={listing.priceMax}
              priceUnit={listing.priceUnit}
            />
          )}
          {!listing && !stone.isUnlisted && (
            <Text variant="caption" color={colors.textSecondary}>
              {t('visualizer.stone.fromGallery')}
            </Text>
          )}
        </View>
        {trailing}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  caption: { flexGrow: 1, gap: spacing.xxs, padding: spacing.gridGap },
  title: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  detail: { flex: 1 },
});
