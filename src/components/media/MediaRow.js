import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import {
  canRetryUpload,
  getUploadErrorMessage,
} from '../../features/media/mediaItems';
import { Button, IconButton, Text } from '../common';
import { MediaThumbnail } from './MediaThumbnail';

/** One file with the state of its upload, and its own Retry and Remove. */
export const MediaRow = ({
  item,
  name,
  kind,
  progress = 0,
  disabled,
  onRetry,
  onRemove,
}) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const getStatus = () => {
    if (item.error) {
      return getUploadErrorMessage(item.error);
    }
    if (item.key) {
      return t('media.uploaded');
    }
    return isOnline
      ? t('media.uploading', { percent: Math.round(100 * progress) })
      : t('media.waitingForNetwork');
  };

  return (
    <View style={styles.row}>
      <MediaThumbnail
        item={item}
        kind={kind}
        progress={progress}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <Text variant="label">{name}</Text>
        <Text
          variant="caption"
          color={item.error ? colors.error : colors.textSecondary}
          {...(item.error && { role: 'alert', 'aria-live': 'polite' })}
        >
          {getStatus()}
        </Text>
        {canRetryUpload(item) && (
          <Button
            variant="outline"
            compact
            icon="refresh"
            label={t('common.retry')}
            accessibilityLabel={`${t('common.retry')}: ${name}`}
            onPress={onRetry}
            style={styles.retry}
          />
        )}
      </View>
      <IconButton
        icon="trash-can-outline"
        label={`${t('media.remove')}: ${name}`}
        disabled={disabled}
        onPress={onRemove}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.thumbnail },
  text: { flex: 1, gap: spacing.xxs },
  retry: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
