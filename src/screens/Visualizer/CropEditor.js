import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  Button,
  Header,
  IconButton,
  Screen,
  TabBarContext,
  Text,
} from '../../components/common';
import { ModalWindow } from '../../components/modals';
import { colors } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { FULL_CROP, moveCrop, resizeCrop } from '../../features/previews/crop';
import { resolveMediaUrl } from '../../services/httpClient';
import { CANVAS_PADDING, CropCanvas } from './CropCanvas';
import { EditorStage } from './EditorStage';
import { Tile, TileStrip } from './TileStrip';

const STEP = 0.1;
/** The buttons that replace dragging. */
const CROP_ACTIONS = [
  {
    name: 'shrink',
    icon: 'arrow-collapse-all',
    apply: crop => resizeCrop(crop, -2 * STEP),
  },
  {
    name: 'grow',
    icon: 'arrow-expand-all',
    apply: crop => resizeCrop(crop, 2 * STEP),
  },
  {
    name: 'left',
    icon: 'arrow-left',
    apply: crop => moveCrop(crop, { x: -STEP, y: 0 }),
  },
  {
    name: 'up',
    icon: 'arrow-up',
    apply: crop => moveCrop(crop, { x: 0, y: -STEP }),
  },
  {
    name: 'down',
    icon: 'arrow-down',
    apply: crop => moveCrop(crop, { x: 0, y: STEP }),
  },
  {
    name: 'right',
    icon: 'arrow-right',
    apply: crop => moveCrop(crop, { x: STEP, y: 0 }),
  },
];

const CropStage = ({ url, crop, onChange }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [imageSize, setImageSize] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    Image.getSize(
      resolveMediaUrl(url),
      (width, height) => setImageSize({ width, height }),
      () => setHasFailed(true),
    );
  }, [url, isOnline]);

  return imageSize ? (
    <EditorStage imageSize={imageSize} padding={CANVAS_PADDING}>
      {size => (
        <CropCanvas url={url} size={size} crop={crop} onChange={onChange} />
      )}
    </EditorStage>
  ) : (
    <View style={styles.emptyStage}>
      {hasFailed ? (
        <Text color={colors.textOnPrimary} align="center">
          {t('visualizer.crop.loadFailed')}
        </Text>
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textOnPrimary}
        />
      )}
    </View>
  );
};

/** Picks one of `images` (`{key?, url, thumbnailUrl?}`) and crops it. Calls `onConfirm({image, crop})`. */
export const CropEditor = ({
  images,
  initialImageKey,
  initialCrop = FULL_CROP,
  confirmLabel,
  onConfirm,
  onClose,
}) => {
  const { t } = useTranslation();
  const [imageKey, setImageKey] = useState(initialImageKey);
  const [crop, setCrop] = useState(initialCrop);
  const image = images.find(({ key }) => key === imageKey) ?? images[0];

  const selectImage = key => {
    setImageKey(key);
    setCrop(FULL_CROP);
  };

  const footer = (
    <>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('visualizer.crop.hint')}
      </Text>
      {images.length > 1 && (
        <TileStrip label={t('visualizer.crop.images')}>
          {images.map(({ key, thumbnailUrl }, index) => (
            <Tile
              key={key}
              label={t('listing.photo', {
                position: index + 1,
                total: images.length,
              })}
              url={thumbnailUrl}
              selected={key === image.key}
              onPress={() => selectImage(key)}
            />
          ))}
        </TileStrip>
      )}
      <View style={styles.actions}>
        {CROP_ACTIONS.map(({ name, icon, apply }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`visualizer.crop.${name}`)}
            onPress={() => setCrop(apply)}
          />
        ))}
      </View>
      <Button label={confirmLabel} onPress={() => onConfirm({ image, crop })} />
    </>
  );

  return (
    <ModalWindow onClose={onClose}>
      {/* A modal is a separate window on Android: it needs its own gesture root, and covers the tab bar. */}
      <GestureHandlerRootView style={styles.fill}>
        <TabBarContext.Provider value={false}>
          <Screen
            header={
              <Header
                showBack
                title={t('visualizer.crop.title')}
                onBack={onClose}
              />
            }
            footer={footer}
          >
            <CropStage
              key={image.url}
              url={image.url}
              crop={crop}
              onChange={setCrop}
            />
          </Screen>
        </TabBarContext.Provider>
      </GestureHandlerRootView>
    </ModalWindow>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  emptyStage: {
    flex: 1,
    justifyContent: 'center',
    padding: CANVAS_PADDING,
    backgroundColor: colors.primaryDark,
  },
  actions: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
