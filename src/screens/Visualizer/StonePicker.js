import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../components/common';
import {
  createPickedStone,
  getStoneTitle,
} from '../../features/previews/stones';
import { usePickPhoto } from '../../features/previews/usePickPhoto';
import { StoneCatalogueSheet } from './StoneCatalogueSheet';
import { Tile, TileStrip } from './TileStrip';

/**
 * A strip of `stones`, with the catalogue and the gallery for more. `triedIds` get a badge.
 * `children` go between the strip and the buttons.
 */
export const StonePicker = ({
  stones,
  selectedId,
  triedIds = [],
  isLoading,
  disabled = false,
  onSelect,
  children,
}) => {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto();
  const [isCatalogueOpen, setIsCatalogueOpen] = useState(false);

  const pickFromGallery = async () => {
    const file = await pickPhoto('gallery');
    if (file) {
      onSelect(createPickedStone(file));
    }
  };

  const selectFromCatalogue = stone => {
    setIsCatalogueOpen(false);
    onSelect(stone);
  };

  return (
    <>
      <TileStrip label={t('visualizer.stone.title')} isLoading={isLoading}>
        {stones.map(stone => (
          <Tile
            key={stone.id}
            label={getStoneTitle(stone)}
            url={stone.thumbnailUrl}
            selected={stone.id === selectedId}
            badgeIcon={triedIds.includes(stone.id) ? 'check' : undefined}
            disabled={disabled}
            onPress={() => onSelect(stone)}
          />
        ))}
      </TileStrip>
      {children}
      <ButtonRow>
        <Button
          compact
          variant="tint"
          icon="magnify"
          label={t('visualizer.stone.catalogue')}
          disabled={disabled}
          onPress={() => setIsCatalogueOpen(true)}
        />
        <Button
          compact
          variant="tint"
          icon="image-outline"
          label={t('media.gallery')}
          accessibilityLabel={t('visualizer.stone.gallery')}
          disabled={disabled}
          onPress={pickFromGallery}
        />
      </ButtonRow>
      {isCatalogueOpen && (
        <StoneCatalogueSheet
          onSelect={selectFromCatalogue}
          onClose={() => setIsCatalogueOpen(false)}
        />
      )}
    </>
  );
};
