import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ImagePill, RemoteImage, Touchable } from '../../components/common';
import { spacing } from '../../constants';
import { ROUTES } from '../../navigation/routes';
import { usePager } from './usePager';
import { VideoSlide } from './VideoSlide';

export const GALLERY_ASPECT_RATIO = 1.2;

/** Pages through `images`, then `videos`. `action` is drawn at the lower left of the photos. */
export const ListingGallery = ({ images, videos, action, disabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const slides = [...images, ...videos];
  const { index: currentIndex, listProps } = usePager({
    pageWidth: width,
    pageCount: slides.length,
  });
  const slideSize = { width, height: width / GALLERY_ASPECT_RATIO };

  const openViewer = initialIndex =>
    navigation.navigate(ROUTES.ImageViewer, {
      urls: images.map(image => image.url),
      initialIndex,
    });

  const renderSlide = ({ item, index }) =>
    index < images.length ? (
      <Touchable
        label={t('listing.openPhoto', {
          position: index + 1,
          total: images.length,
        })}
        disabled={disabled}
        onPress={() => openViewer(index)}
      >
        <RemoteImage
          url={item.url}
          previewUrl={item.thumbnailUrl}
          style={slideSize}
        />
      </Touchable>
    ) : (
      <VideoSlide
        url={item.url}
        posterUrl={images[0]?.thumbnailUrl}
        isActive={isFocused && index === currentIndex}
        style={slideSize}
      />
    );

  return (
    <View style={slideSize}>
      <FlatList
        data={slides}
        keyExtractor={slide => slide.url}
        renderItem={renderSlide}
        ListEmptyComponent={<RemoteImage style={slideSize} />}
        {...listProps}
      />
      {currentIndex < images.length && (
        <View style={styles.overlay}>
          <View>{action}</View>
          {slides.length > 1 && (
            <ImagePill label={`${currentIndex + 1} / ${slides.length}`} />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    minHeight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
