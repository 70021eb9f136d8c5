import { useCallback, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import {
  checkPickedFile,
  createPickedItem,
  moveItem,
  validateUploads,
} from '../../features/media/mediaItems';
import { usePickMedia } from '../../features/media/usePickMedia';
import { useUploadQueue } from '../../features/media/useUploadQueue';
import { getErrorMessage } from '../../utils';
import { Text } from '../common';
import { FieldFrame, useField } from '../forms';
import { MediaRow } from './MediaRow';
import { MediaSourceButtons } from './MediaSourceButtons';
import { PhotoGrid } from './PhotoGrid';

const RULES = { validate: validateUploads };

/**
 * Holds a list of up to `maxCount` MediaItems and uploads each for `purpose` as it is picked. The
 * form cannot be submitted until all are stored. `kind` is `photo` or `video`. With a `maxCount`
 * of 1, a new file replaces the old one.
 */
export const MediaField = ({
  name,
  label,
  purpose,
  kind = 'photo',
  maxCount = 1,
  disabled = false,
  hint,
  ...frameProps
}) => {
  const { t } = useTranslation();
  const { getValues } = useFormContext();
  const {
    value: items,
    onChange,
    error,
    frameRef,
  } = useField({ name, rules: RULES });
  const pickMedia = usePickMedia();
  const [pickError, setPickError] = useState(null);
  const isSingle = maxCount === 1;
  const hasGrid = kind === 'photo' && !isSingle;
  const limitMessage = t(`media.limit.${kind}`, { maxCount });

  // Uploads and the picker finish after later renders, so they read the current value.
  const updateItem = useCallback(
    (id, changes) =>
      onChange(
        getValues(name).map(item =>
          item.id === id ? { ...item, ...changes } : item,
        ),
      ),
    [getValues, name, onChange],
  );
  const progressById = useUploadQueue({
    items,
    purpose,
    onSettled: updateItem,
  });

  const removeItem = id => {
    setPickError(null);
    onChange(items.filter(item => item.id !== id));
  };

  const handlePick = async source => {
    const limit = isSingle ? 1 : maxCount - items.length;
    const files = await pickMedia({ kind, source, limit });
    const refusal = files
      .map(file => checkPickedFile(file, kind))
      .find(Boolean);
    setPickError(refusal ? getErrorMessage(refusal) : null);
    const newItems = files
      .filter(file => !checkPickedFile(file, kind))
      .map(createPickedItem);
    if (newItems.length > 0) {
      onChange(
        (isSingle ? newItems : [...getValues(name), ...newItems]).slice(
          0,
          maxCount,
        ),
      );
    }
  };

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hasGrid && items.length > 0 ? t('media.gridHint') : hint}
      error={pickError ?? error}
      counter={!isSingle && `${items.length} / ${maxCount}`}
      {...frameProps}
    >
      <View
        style={[styles.area, Boolean(pickError ?? error) && styles.invalidArea]}
      >
        {hasGrid && items.length > 0 && (
          <PhotoGrid
            items={items}
            progressById={progressById}
            disabled={disabled}
            onMove={(fromIndex, toIndex) =>
              onChange(moveItem(items, fromIndex, toIndex))
            }
            onRemove={removeItem}
          />
        )}
        {items.map(
          (item, index) =>
            (!hasGrid || item.error) && (
              <MediaRow
                key={item.id}
                item={item}
                name={
                  isSingle
                    ? label
                    : t(`media.name.${kind}`, { position: index + 1 })
                }
                kind={kind}
                progress={progressById[item.id]}
                disabled={disabled}
                onRetry={() => updateItem(item.id, { error: null })}
                onRemove={() => removeItem(item.id)}
              />
            ),
        )}
        {isSingle || items.length < maxCount ? (
          <MediaSourceButtons
            kind={kind}
            label={label}
            disabled={disabled}
            onPick={handlePick}
          />
        ) : (
          <Text variant="caption" color={colors.textSecondary} align="center">
            {limitMessage}
          </Text>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  area: {
    gap: spacing.md,
    marginTop: spacing.xxs,
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  invalidArea: { borderColor: colors.error },
});
