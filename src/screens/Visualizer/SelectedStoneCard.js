import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, RemoteImage, Text } from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';
import { FULL_CROP } from '../../features/previews/crop';
import { getStoneTitle } from '../../features/previews/stones';
import { useGetListingQuery } from '../../store';
import { CropEditor } from './CropEditor';

const CroppedThumbnail = ({ url, crop = FULL_CROP }) => {
  const width = sizes.control / crop.width;
  const height = sizes.control / crop.height;
  return (
    <View style={styles.thumbnail}>
      <RemoteImage
        url={url}
        resizeMode="stretch"
        style={{ width, height, left: -crop.x * width, top: -crop.y * height }}
      />
    </View>
  );
};

/** The stone that Generate will use. Its button crops it, or picks another of a product's images. */
export const SelectedStoneCard = ({ stone, onChange }) => {
  const { t } = useTranslation();
  const [isCropping, setIsCropping] = useState(false);
  const { currentData: listing } = useGetListingQuery(
    stone.listing ? { id: stone.id } : skipToken,
  );
  const images = stone.file ? [{ url: stone.file.uri }] : listing?.images;

  const applyCrop = ({ image, crop }) => {
    setIsCropping(false);
    onChange({
      ...stone,
      crop,
      imageKey: image.key,
      thumbnailUrl: image.thumbnailUrl ?? image.url,
    });
  };

  return (
    <Card style={styles.card}>
      <CroppedThumbnail url={stone.thumbnailUrl} crop={stone.crop} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {getStoneTitle(stone)}
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {t(
            stone.file
              ? 'visualizer.stone.fromGallery'
              : 'visualizer.stone.useProductImage',
          )}
        </Text>
      </View>
      <Button
        compact
        variant="outline"
        label={t('visualizer.crop.action')}
        accessibilityLabel={t('visualizer.crop.title')}
        disabled={!images}
        onPress={() => setIsCropping(true)}
      />
      {isCropping && images && (
        <CropEditor
          images={images}
          initialImageKey={stone.imageKey}
          initialCrop={stone.crop}
          confirmLabel={t('common.done')}
          onConfirm={applyCrop}
          onClose={() => setIsCropping(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.thumbnail,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: spacing.xxs },
});
