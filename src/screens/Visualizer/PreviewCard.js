import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ImagePill, RemoteImage } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { getPreviewStone, getStoneTitle } from '../../features/previews/stones';
import { StoneCaption } from './StoneCaption';

/** A grid card. A boolean `selected` makes it a checkbox. */
export const PreviewCard = ({
  preview,
  selected,
  disabled = false,
  onPress,
}) => {
  const { t } = useTranslation();
  const stone = getPreviewStone(preview);
  const isCheckbox = selected !== undefined;
  const statusText = preview.resultImageUrl
    ? undefined
    : t(`visualizer.status.${preview.status}`);

  return (
    <Card
      padded={false}
      label={getStoneTitle(stone)}
      accessibilityHint={statusText}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, disabled && styles.disabled]}
      {...(isCheckbox && { role: 'checkbox', 'aria-checked': selected })}
    >
      <RemoteImage
        url={preview.resultThumbnailUrl ?? preview.roomImageUrl}
        style={styles.photo}
      />
      {statusText && <ImagePill label={statusText} style={styles.status} />}
      {isCheckbox && (
        <View style={styles.checkbox}>
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            color={selected ? colors.primary : colors.inputBorder}
          />
        </View>
      )}
      <StoneCaption stone={stone} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
  disabled: { opacity: 0.4 },
  photo: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  status: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
