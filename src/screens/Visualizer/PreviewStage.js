import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton, RemoteImage, Text } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { fitSize, getRoomSize } from '../../features/previews/geometry';
import { ROUTES } from '../../navigation/routes';
import { BeforeAfterSlider } from './BeforeAfterSlider';

const MAX_HEIGHT_FRACTION = 0.55;
/** Leaves room for the controls over a panorama. */
const MIN_HEIGHT = 160;

/** The room at the top of the preview screen, under `progressText` while that is set. */
export const PreviewStage = ({ preview, progressText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const frame = useSafeAreaFrame();
  const size = fitSize(getRoomSize(preview), {
    width: frame.width,
    height: MAX_HEIGHT_FRACTION * frame.height,
  });

  const openViewer = () =>
    navigation.navigate(ROUTES.ImageViewer, {
      urls: [preview.resultImageUrl, preview.roomImageUrl],
      initialIndex: 0,
    });

  return (
    <View style={styles.stage}>
      {preview.resultImageUrl ? (
        <>
          <BeforeAfterSlider preview={preview} size={size} />
          <IconButton
            variant="floating"
            icon="fullscreen"
            label={t('visualizer.fullScreen')}
            onPress={openViewer}
            style={styles.fullScreen}
          />
        </>
      ) : (
        <RemoteImage
          url={preview.roomImageUrl}
          label={t('visualizer.room.title')}
          style={size}
        />
      )}
      {progressText && (
        <View style={styles.overlay}>
          <View
            accessible
            role="progressbar"
            aria-label={progressText}
            aria-live="polite"
            style={styles.progress}
          >
            <ActivityIndicator aria-hidden color={colors.gold} />
            <Text
              variant="label"
              color={colors.textOnPrimary}
              style={styles.progressText}
            >
              {progressText}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: {
    minHeight: MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryDark,
  },
  // The result's watermark is at the bottom right.
  fullScreen: { position: 'absolute', bottom: spacing.xs, left: spacing.sm },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    pointerEvents: 'none',
  },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  progressText: { flexShrink: 1 },
});
