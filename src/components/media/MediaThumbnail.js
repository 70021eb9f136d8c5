import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar as ProgressBar } from 'react-native-progress';
import { colors, radii, spacing } from '../../constants';
import { Icon, RemoteImage } from '../common';

/** A MediaItem's picture, dimmed under its progress or failure until it is stored. */
export const MediaThumbnail = ({ item, kind, progress = 0, style }) => {
  const { t } = useTranslation();
  const isVideo = kind === 'video';

  return (
    <View style={[styles.frame, style]}>
      <RemoteImage
        url={isVideo ? null : (item.thumbnailUrl ?? item.url)}
        previewUrl={isVideo ? null : item.file?.uri}
        fallbackIcon={isVideo ? 'play-circle-outline' : 'image-outline'}
        style={StyleSheet.absoluteFill}
      />
      {!item.key && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {item.error ? (
            <Icon name="alert-circle" color={colors.textOnPrimary} />
          ) : (
            <ProgressBar
              accessible
              role="progressbar"
              aria-label={t('media.uploading', {
                percent: Math.round(100 * progress),
              })}
              progress={progress}
              animated={false}
              width={null}
              color={colors.textOnPrimary}
              style={styles.progress}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { aspectRatio: 1, borderRadius: radii.thumbnail, overflow: 'hidden' },
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: colors.backdrop,
  },
  progress: { alignSelf: 'stretch' },
});
