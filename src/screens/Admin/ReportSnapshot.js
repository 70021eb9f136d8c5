import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  PriceText,
  RemoteImage,
  Text,
  Touchable,
} from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';
import { getCityName } from '../../features/city/cities';
import { ROUTES } from '../../navigation/routes';
import { joinDetails } from '../../utils';

const COLLAPSED_LINE_COUNT = 2;

const SnapshotImages = ({ imageUrls, thumbnailUrls }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.images}
    >
      {thumbnailUrls.map((url, index) => (
        <Touchable
          key={index}
          label={t('admin.reports.viewPhoto', { number: index + 1 })}
          onPress={() =>
            navigation.navigate(ROUTES.ImageViewer, {
              urls: imageUrls,
              initialIndex: index,
            })
          }
        >
          <RemoteImage url={url} style={styles.image} />
        </Touchable>
      ))}
    </ScrollView>
  );
};

/** A reported listing or firm as it was at the time of the report. */
export const ReportSnapshot = ({ snapshot, targetType }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isListing = targetType === 'listing';
  const body = [snapshot.description, ...snapshot.details]
    .filter(Boolean)
    .join('\n');

  return (
    <View style={styles.snapshot}>
      {snapshot.imageUrls.length > 0 && <SnapshotImages {...snapshot} />}
      <View style={styles.text}>
        <Text variant="subheading">{snapshot.title}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {joinDetails([
            isListing && snapshot.firmName,
            getCityName(snapshot.city),
          ])}
        </Text>
        {isListing && <PriceText variant="label" {...snapshot} />}
      </View>
      {body !== '' && (
        <Touchable
          label={body}
          accessibilityHint={t('admin.reports.toggleText')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <Text
            color={colors.textSecondary}
            numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
          >
            {body}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  snapshot: { gap: spacing.sm },
  text: { gap: spacing.xxs },
  images: { gap: spacing.sm },
  image: {
    width: sizes.uploadThumbnail,
    height: sizes.uploadThumbnail,
    borderRadius: radii.thumbnail,
  },
});
