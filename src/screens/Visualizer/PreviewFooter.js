import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, OfflineHint } from '../../components/common';
import { showToast } from '../../components/modals';
import { MIN_COMPARED_COUNT } from '../../features/previews/comparison';
import { usePreviewUpdate } from '../../features/previews/usePreviewUpdate';
import { ComparisonSheet } from './ComparisonSheet';

/** Compare and Save. `roomPreviews` are the previews of the same room, newest first. */
export const PreviewFooter = ({ preview, roomPreviews }) => {
  const { t } = useTranslation();
  const { updatePreview, isUpdating } = usePreviewUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isSaved = Boolean(preview.savedAt);
  const comparablePreviews = [
    preview,
    ...roomPreviews.filter(({ id }) => id !== preview.id),
  ].filter(({ resultImageUrl }) => resultImageUrl);

  const openComparison = () =>
    comparablePreviews.length < MIN_COMPARED_COUNT
      ? showToast(t('visualizer.compare.needsAnother'), 'info')
      : setIsSheetOpen(true);

  const toggleSaved = async () => {
    if (await updatePreview(preview.id, { saved: !isSaved })) {
      showToast(
        t(isSaved ? 'visualizer.save.removed' : 'visualizer.save.confirmation'),
      );
    }
  };

  return (
    <>
      <OfflineHint />
      <ButtonRow>
        <Button
          variant="outline"
          icon="compare"
          label={t('visualizer.compare.action')}
          onPress={openComparison}
        />
        <Button
          requiresNetwork
          variant={isSaved ? 'tint' : 'primary'}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          label={t(isSaved ? 'visualizer.save.saved' : 'common.save')}
          loading={isUpdating}
          disabled={!preview.resultImageUrl}
          onPress={toggleSaved}
        />
      </ButtonRow>
      {isSheetOpen && (
        <ComparisonSheet
          previews={comparablePreviews}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
