import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ImagePill,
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

const SnapshotCover = ({ imageUrls, thumbnailUrls }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('admin.reports.viewPhotos')}
      onPress={() =>
        navigation.navigate(ROUTES.ImageViewer, {
          urls: imageUrls,
          initialIndex: 0,
        })
      }
    >
      <RemoteImage url={thumbnailUrls[0]} style={styles.image} />
      {imageUrls.length > 1 && (
        <ImagePill label={`+${imageUrls.length - 1}`} style={styles.pill} />
      )}
    </Touchable>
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
      <View style={styles.summary}>
        {snapshot.imageUrls.length > 0 && <SnapshotCover {...snapshot} />}
        <View style={styles.text}>
          <Text variant="label">{snapshot.title}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {joinDetails([
              isListing && snapshot.firmName,
              getCityName(snapshot.city),
            ])}
          </Text>
          {isListing && <PriceText variant="label" {...snapshot} />}
        </View>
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
  text: { flex: 1, gap: spacing.xxs },
  summary: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  pill: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
  image: {
    width: sizes.uploadThumbnail,
    height: sizes.uploadThumbnail,
    borderRadius: radii.thumbnail,
  },
});
