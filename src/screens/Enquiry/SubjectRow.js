import { StyleSheet, View } from 'react-native';
import { RemoteImage, Text } from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';

/** What an enquiry is about: a thumbnail, `title`, optional `subtitle` and `details`, and `children` at the end. */
export const SubjectRow = ({
  thumbnailUrl,
  isListing,
  title,
  subtitle,
  details,
  children,
}) => (
  <View style={styles.row}>
    <RemoteImage
      url={thumbnailUrl}
      fallbackIcon={isListing ? 'layers-outline' : 'storefront-outline'}
      style={styles.thumbnail}
    />
    <View style={styles.text}>
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
      {Boolean(details) && (
        <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {details}
        </Text>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gridGap },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
  },
  text: { flex: 1, gap: spacing.xxs },
});
