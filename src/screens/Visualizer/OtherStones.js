import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup, ListRow } from '../../components/common';
import { spacing } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import { useGetMyPreviewQuotaQuery } from '../../features/previews/previewsApi';
import {
  deduplicateStones,
  getPreviewStone,
} from '../../features/previews/stones';
import { useSuggestedStones } from '../../features/previews/useSuggestedStones';
import { formatPrice, joinDetails } from '../../utils';
import { CropEditor } from './CropEditor';
import { QuotaHeader } from './QuotaHeader';
import { StonePicker } from './StonePicker';

/** "Try another stone". A stone that is among `roomPreviews` is opened rather than generated. */
export const OtherStones = ({
  preview,
  roomPreviews,
  disabled,
  onOpen,
  onGenerate,
}) => {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const { currentData: quota } = useGetMyPreviewQuotaQuery();
  const suggestions = useSuggestedStones();
  const [pickedStone, setPickedStone] = useState(null);
  const stone = getPreviewStone(preview);
  // The strip starts with the first stone shown, and keeps its order as others are tried.
  const [firstStone] = useState(stone);

  const triedStones = [...roomPreviews, preview].map(getPreviewStone);
  const unsuggestedStones = triedStones.filter(
    ({ id }) => !suggestions.stones.some(suggestion => suggestion.id === id),
  );
  const { listing } = stone;

  const selectStone = newStone => {
    const triedPreview = [preview, ...roomPreviews].find(
      candidate => getPreviewStone(candidate).id === newStone.id,
    );
    if (triedPreview) {
      onOpen(triedPreview);
    } else if (newStone.file) {
      setPickedStone(newStone);
    } else {
      onGenerate(newStone);
    }
  };

  const generatePickedStone = ({ crop }) => {
    setPickedStone(null);
    onGenerate({ ...pickedStone, crop });
  };

  return (
    <View style={styles.section}>
      <QuotaHeader
        title={t('visualizer.stone.tryAnother')}
        remainingCount={quota?.remaining}
      />
      <StonePicker
        stones={deduplicateStones([
          firstStone,
          ...unsuggestedStones,
          ...suggestions.stones,
        ])}
        selectedId={stone.id}
        triedIds={triedStones.map(({ id }) => id).filter(id => id !== stone.id)}
        isLoading={suggestions.query.isLoading}
        disabled={disabled}
        onSelect={selectStone}
      >
        {listing && (
          <ListGroup>
            <ListRow
              title={listing.title}
              subtitle={joinDetails([formatPrice(listing), listing.firmName])}
              onPress={() => openListing(listing.id)}
            />
          </ListGroup>
        )}
      </StonePicker>
      {pickedStone && (
        <CropEditor
          images={[{ url: pickedStone.file.uri }]}
          confirmLabel={t('visualizer.generate')}
          onConfirm={generatePickedStone}
          onClose={() => setPickedStone(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
