import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-gesture-handler';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {
  FocusedStatusBar,
  IconButton,
  ImagePill,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { usePager } from './usePager';
import { ZoomableImage } from './ZoomableImage';

export const ImageViewerScreen = ({ navigation, route }) => {
  const { urls, initialIndex = 0 } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const listRef = useRef(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const { index: currentIndex, listProps } = usePager({
    pageWidth: width,
    pageCount: urls.length,
    initialIndex,
  });

  const showPhoto = index => listRef.current.scrollToIndex({ index });

  return (
    <View style={styles.screen}>
      <FocusedStatusBar barStyle="light-content" />
      <FlatList
        ref={listRef}
        data={urls}
        keyExtractor={url => url}
        scrollEnabled={!isZoomed}
        renderItem={({ item, index }) => (
          <ZoomableImage
            url={item}
            label={t('listing.photo', {
              position: index + 1,
              total: urls.length,
            })}
            viewport={{ width, height }}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
        {...listProps}
      />
      <IconButton
        icon="close"
        variant="floating"
        label={t('common.close')}
        onPress={() => navigation.goBack()}
        style={[styles.close, { top: insets.top + spacing.sm }]}
      />
      {urls.length > 1 && !isZoomed && (
        <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            variant="floating"
            label={t('listing.previousPhoto')}
            disabled={currentIndex === 0}
            onPress={() => showPhoto(currentIndex - 1)}
          />
          <ImagePill label={`${currentIndex + 1} / ${urls.length}`} />
          <IconButton
            icon="chevron-right"
            variant="floating"
            label={t('listing.nextPhoto')}
            disabled={currentIndex === urls.length - 1}
            onPress={() => showPhoto(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  close: { position: 'absolute', left: spacing.md },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
});
