import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Button } from '../common';

const ICONS = {
  photo: { camera: 'camera-outline', gallery: 'image-multiple-outline' },
  video: { camera: 'video-outline', gallery: 'folder-play-outline' },
};

/** Calls `onPick` with `camera` or `gallery`. `label` names the field for screen readers. */
export const MediaSourceButtons = ({
  kind = 'photo',
  label,
  disabled,
  onPick,
}) => {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {['camera', 'gallery'].map(source => (
        <Button
          key={source}
          variant="tint"
          compact
          icon={ICONS[kind][source]}
          label={t(`media.${source}`)}
          accessibilityLabel={`${label}: ${t(`media.${source}`)}`}
          disabled={disabled}
          onPress={() => onPick(source)}
          style={styles.button}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
