import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProductGridSkeleton } from '../../components/cards';
import {
  Card,
  Grid,
  Header,
  Icon,
  IconButton,
  QueryView,
  RemoteImage,
  Screen,
  StateView,
  Text,
  Touchable,
} from '../../components/common';
import { showErrorToast } from '../../components/modals';
import { colors, radii } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { MIN_COMPARED_COUNT } from '../../features/previews/comparison';
import {
  useCreatePreviewCollageMutation,
  useGetComparedPreviewsQuery,
} from '../../features/previews/previewsApi';
import { getPreviewStone, getStoneTitle } from '../../features/previews/stones';
import { useShareImage } from '../../features/previews/useShareImage';
import { ROUTES } from '../../navigation/routes';
import { clamp } from '../../utils';
import { StoneCaption } from './StoneCaption';

// A landscape room loses its sides, which makes the floor larger in a narrow column.
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 1;

const ComparedPreview = ({ preview, onEnlarge }) => {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const stone = getPreviewStone(preview);
  const title = getStoneTitle(stone);
  const aspectRatio = clamp(
    preview.roomWidth / preview.roomHeight,
    MIN_ASPECT_RATIO,
    MAX_ASPECT_RATIO,
  );

  return (
    <Card padded={false} style={styles.fill}>
      <Touchable
        label={t('visualizer.compare.enlarge', { title })}
        onPress={onEnlarge}
      >
        <RemoteImage
          url={preview.resultImageUrl}
          previewUrl={preview.resultThumbnailUrl}
          style={[styles.photo, { aspectRatio }]}
        />
      </Touchable>
      {stone.listing ? (
        <Touchable
          role="link"
          label={title}
          onPress={() => openListing(stone.listing.id)}
          style={styles.fill}
        >
          <StoneCaption
            stone={stone}
            trailing={
              <Icon name="chevron-right" size="md" color={colors.text} />
            }
          />
        </Touchable>
      ) : (
        <StoneCaption stone={stone} />
      )}
    </Card>
  );
};

const ShareCollageButton = ({ previews }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const shareImage = useShareImage();
  const [createCollage, { isLoading }] = useCreatePreviewCollageMutation();

  const shareCollage = async () => {
    const { data, error } = await createCollage({
      newCollage: { previewIds: previews.map(({ id }) => id) },
    });
    if (error) {
      showErrorToast(error);
      return;
    }
    const titles = previews
      .map(
        (preview, index) =>
          `${index + 1}. ${getStoneTitle(getPreviewStone(preview))}`,
      )
      .join('\n');
    await shareImage(data.url, t('visualizer.share.comparison', { titles }));
  };

  return (
    <IconButton
      variant="header"
      icon="share-variant-outline"
      label={t('visualizer.share.action')}
      disabled={isLoading || !isOnline}
      onPress={shareCollage}
    />
  );
};

export const ComparePreviewsScreen = ({ navigation, route }) => {
  const { previewIds } = route.params;
  const { t } = useTranslation();
  const query = useGetComparedPreviewsQuery(previewIds, {
    refetchOnMountOrArgChange: true,
  });

  const openViewer = initialIndex =>
    navigation.navigate(ROUTES.ImageViewer, {
      urls: query.currentData.map(preview => preview.resultImageUrl),
      initialIndex,
    });

  const renderPreviews = previews =>
    previews.length === 0 ? (
      <StateView
        icon="compare"
        title={t('visualizer.compare.deleted')}
        actionLabel={t('common.states.goBack')}
        onAction={navigation.goBack}
      />
    ) : (
      <>
        <Grid>
          {previews.map((preview, index) => (
            <ComparedPreview
              key={preview.id}
              preview={preview}
              onEnlarge={() => openViewer(index)}
            />
          ))}
        </Grid>
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('visualizer.compare.note')}
        </Text>
      </>
    );

  return (
    <Screen
      scrollable
      header={
        <Header
          title={t('visualizer.compare.title')}
          actions={
            query.currentData?.length >= MIN_COMPARED_COUNT && (
              <ShareCollageButton previews={query.currentData} />
            )
          }
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<ProductGridSkeleton cardCount={previewIds.length} />}
      >
        {renderPreviews}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  photo: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
});
