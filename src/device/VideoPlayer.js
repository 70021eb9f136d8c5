import Video from 'react-native-video';

/**
 * Plays an MP4 with the system's controls.
 *
 * @param {{uri: string, isPaused?: boolean, accessibilityLabel: string,
 *   style?: object, onError?: () => void}} props `uri` is absolute.
 */
export const VideoPlayer = ({
  uri,
  isPaused = false,
  accessibilityLabel,
  style,
  onError,
}) => (
  <Video
    accessibilityLabel={accessibilityLabel}
    controls
    ignoreSilentSwitch="ignore"
    onError={onError}
    paused={isPaused}
    resizeMode="contain"
    source={{ uri }}
    style={style}
  />
);
