import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, RemoteImage, Touchable } from '../../components/common';
import { showToast } from '../../components/modals';
import { useDevice } from '../../components/providers/DeviceContext';
import { colors, radii } from '../../constants';
import { resolveMediaUrl } from '../../services/httpClient';

const PLAY_BUTTON_SIZE = 64;

/** Downloads nothing until it is pressed, and pauses while `isActive` is false. */
export const VideoSlide = ({ url, posterUrl, isActive, style }) => {
  const { t } = useTranslation();
  const { VideoPlayer } = useDevice();
  const [isStarted, setIsStarted] = useState(false);

  const handleError = () => {
    setIsStarted(false);
    showToast(t('listing.videoFailed'), 'error');
  };

  if (isStarted) {
    return (
      <VideoPlayer
        uri={resolveMediaUrl(url)}
        isPaused={!isActive}
        accessibilityLabel={t('listing.video')}
        onError={handleError}
        style={[styles.slide, style]}
      />
    );
  }
  return (
    <Touchable
      label={t('listing.playVideo')}
      onPress={() => setIsStarted(true)}
      style={[styles.slide, style]}
    >
      <RemoteImage
        url={posterUrl}
        style={[StyleSheet.absoluteFill, styles.poster]}
      />
      <View style={styles.playButton}>
        <Icon name="play" size="xl" />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  slide: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.viewerBackground,
  },
  poster: { opacity: 0.6 },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
