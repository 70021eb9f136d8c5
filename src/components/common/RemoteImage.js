import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { resolveMediaUrl } from '../../services/httpClient';
import { Icon } from './Icon';

/**
 * Shows `url` (root-relative or absolute), or `fallbackIcon` when it is missing or fails.
 * `previewUrl` is a cached thumbnail that is drawn until `url` has loaded.
 */
export const RemoteImage = ({
  url,
  previewUrl,
  label,
  resizeMode = 'cover',
  fallbackIcon = 'image-outline',
  style,
}) => {
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState(null);
  // A change of connectivity retries a failed request.
  const hasFailed =
    failure !== null && failure.url === url && failure.isOnline === isOnline;
  const hasImage = Boolean(url) && !hasFailed;

  return (
    <View
      style={[styles.frame, style]}
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
    >
      {!hasImage && <Icon name={fallbackIcon} color={colors.inputBorder} />}
      {Boolean(previewUrl) && (
        <Image
          source={{ uri: resolveMediaUrl(previewUrl) }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      )}
      {hasImage && (
        <Image
          key={url}
          source={{ uri: resolveMediaUrl(url) }}
          resizeMode={resizeMode}
          onError={() => setFailure({ url, isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
});
