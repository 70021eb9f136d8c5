import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Grid, OfflineHint, Text } from '../../components/common';
import { BottomSheet } from '../../components/modals';
import { colors } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import {
  canToggle,
  isSelected,
  MAX_COMPARED_COUNT,
  MIN_COMPARED_COUNT,
  togglePreview,
} from '../../features/previews/comparison';
import { usePreviewUpdate } from '../../features/previews/usePreviewUpdate';
import { ROUTES } from '../../navigation/routes';
import { PreviewCard } from './PreviewCard';

/** Selects among `previews` of one room, saves the selected ones and opens Compare. */
export const ComparisonSheet = ({ previews, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { updatePreview, isUpdating } = usePreviewUpdate();
  const [selection, setSelection] = useState(() =>
    previews.slice(0, MAX_COMPARED_COUNT),
  );
  const selectedPreviews = previews.filter(preview =>
    isSelected(selection, preview),
  );
  const needsSaving = selectedPreviews.some(({ savedAt }) => !savedAt);

  const openComparison = async () => {
    // A stone tried before the floor was corrected is rendered again, so that all match.
    const outcomes = await Promise.all(
      selectedPreviews
        .filter(
          ({ savedAt, isFloorOutdated }) =>
            !savedAt || (isFloorOutdated && isOnline),
        )
        .map(({ id, isFloorOutdated }) =>
          updatePreview(id, { saved: true, retry: isFloorOutdated }),
        ),
    );
    onClose();
    if (outcomes.every(Boolean)) {
      navigation.navigate(ROUTES.ComparePreviews, {
        previewIds: selection.map(({ id }) => id),
      });
    }
  };

  const footer = (
    <>
      {needsSaving && <OfflineHint />}
      <Button
        label={t(
          needsSaving
            ? 'visualizer.compare.saveAndCompare'
            : 'visualizer.compare.selected',
          { count: selection.length },
        )}
        requiresNetwork={needsSaving}
        loading={isUpdating}
        disabled={selection.length < MIN_COMPARED_COUNT}
        onPress={openComparison}
      />
    </>
  );

  return (
    <BottomSheet
      visible
      title={t('visualizer.compare.title')}
      footer={footer}
      onClose={onClose}
    >
      <Text color={colors.textSecondary}>
        {t('visualizer.compare.instruction')}
      </Text>
      <Grid>
        {previews.map(preview => (
          <PreviewCard
            key={preview.id}
            preview={preview}
            selected={isSelected(selection, preview)}
            disabled={!canToggle(selection, preview)}
            onPress={() => setSelection(togglePreview(selection, preview))}
          />
        ))}
      </Grid>
    </BottomSheet>
  );
};
