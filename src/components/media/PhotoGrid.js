import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { Button, Grid, IconButton, ImagePill, Touchable } from '../common';
import { MediaThumbnail } from './MediaThumbnail';

const COLUMN_COUNT = 3;

const PhotoToolbar = ({ index, itemCount, onMove, onRemove }) => {
  const { t } = useTranslation();

  return (
    <View role="toolbar" style={styles.toolbar}>
      <IconButton
        icon="arrow-left"
        label={t('media.moveEarlier')}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-right"
        label={t('media.moveLater')}
        disabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
      <Button
        variant="text"
        compact
        label={t('media.makeCover')}
        disabled={index === 0}
        onPress={() => onMove(0)}
        style={styles.coverButton}
      />
      <IconButton
        icon="trash-can-outline"
        label={t('media.remove')}
        color={colors.error}
        onPress={onRemove}
      />
    </View>
  );
};

/** Photos in order; the first is the cover. Pressing one shows the toolbar that moves or removes it. */
export const PhotoGrid = ({
  items,
  progressById,
  disabled,
  onMove,
  onRemove,
}) => {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(null);
  const selectedIndex = items.findIndex(item => item.id === selectedId);

  return (
    <>
      <Grid columnCount={COLUMN_COUNT}>
        {items.map((item, index) => (
          <Touchable
            key={item.id}
            label={t('media.name.photo', { position: index + 1 })}
            aria-expanded={index === selectedIndex}
            disabled={disabled}
            onPress={() =>
              setSelectedId(index === selectedIndex ? null : item.id)
            }
          >
            <MediaThumbnail
              item={item}
              kind="photo"
              progress={progressById[item.id]}
            />
            {index === 0 && (
              <ImagePill label={t('media.cover')} style={styles.coverPill} />
            )}
            {index === selectedIndex && <View style={styles.selectionRing} />}
          </Touchable>
        ))}
      </Grid>
      {selectedIndex >= 0 && (
        <PhotoToolbar
          index={selectedIndex}
          itemCount={items.length}
          onMove={toIndex => onMove(selectedIndex, toIndex)}
          onRemove={() => onRemove(selectedId)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
  },
  coverButton: { flex: 1 },
  coverPill: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  selectionRing: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    bottom: -spacing.xs,
    left: -spacing.xs,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.tile,
  },
});
