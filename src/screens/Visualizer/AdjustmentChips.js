import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/common';
import { OptionSheet } from '../../components/modals';
import {
  formatSlabSize,
  getNextRotation,
  SLAB_SIZES,
} from '../../features/previews/layout';
import { ROUTES } from '../../navigation/routes';
import { CropEditor } from './CropEditor';

/** The changes that render a preview again without using a generation. */
export const AdjustmentChips = ({ preview, disabled, onAdjust }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openEditor, setOpenEditor] = useState(null);
  const closeEditor = () => setOpenEditor(null);
  const slabText = formatSlabSize(preview);
  const finishText = t(`visualizer.layout.finishes.${preview.finish}`);

  const applyCrop = ({ crop }) => {
    closeEditor();
    onAdjust({ textureCrop: crop });
  };

  return (
    <>
      <ChipRow>
        <Chip
          icon="brush"
          label={t('visualizer.floor.title')}
          disabled={disabled}
          onPress={() =>
            navigation.navigate(ROUTES.AdjustFloor, { previewId: preview.id })
          }
        />
        <Chip
          icon="view-grid-outline"
          label={slabText}
          accessibilityLabel={`${t('visualizer.layout.slabSize')}: ${slabText}`}
          disabled={disabled}
          onPress={() => setOpenEditor('slab')}
        />
        <Chip
          icon="rotate-right"
          label={
            preview.rotationDegrees
              ? t('visualizer.layout.rotated', {
                  degrees: preview.rotationDegrees,
                })
              : t('visualizer.layout.rotate')
          }
          disabled={disabled}
          onPress={() =>
            onAdjust({
              rotationDegrees: getNextRotation(preview.rotationDegrees),
            })
          }
        />
        <Chip
          icon="shimmer"
          label={finishText}
          accessibilityLabel={`${t('visualizer.layout.finish')}: ${finishText}`}
          disabled={disabled}
          onPress={() =>
            onAdjust({
              finish: preview.finish === 'polished' ? 'matte' : 'polished',
            })
          }
        />
        <Chip
          icon="crop"
          label={t('visualizer.crop.title')}
          disabled={disabled}
          onPress={() => setOpenEditor('crop')}
        />
      </ChipRow>
      <OptionSheet
        visible={openEditor === 'slab'}
        title={t('visualizer.layout.slabSize')}
        value={slabText}
        options={SLAB_SIZES.map(size => ({
          value: formatSlabSize(size),
          label: formatSlabSize(size),
          description: t('visualizer.layout.millimeters', size),
        }))}
        onSelect={value =>
          onAdjust(SLAB_SIZES.find(size => formatSlabSize(size) === value))
        }
        onClose={closeEditor}
      />
      {openEditor === 'crop' && (
        <CropEditor
          images={[{ url: preview.textureImageUrl }]}
          initialCrop={preview.textureCrop}
          confirmLabel={t('visualizer.apply')}
          onConfirm={applyCrop}
          onClose={closeEditor}
        />
      )}
    </>
  );
};
