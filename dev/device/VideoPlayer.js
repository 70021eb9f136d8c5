import { useEffect, useRef } from 'react';
import { View } from 'react-native';

export const VideoPlayer = ({
  uri,
  isPaused = false,
  accessibilityLabel,
  style,
  onError,
}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    }
  }, [isPaused]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        aria-label={accessibilityLabel}
        autoPlay={!isPaused}
        controls
        height="100%"
        onError={onError}
        src={uri}
        width="100%"
      />
    </View>
  );
};
