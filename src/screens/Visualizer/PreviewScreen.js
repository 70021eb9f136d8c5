import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  ErrorState,
  getQueryState,
  Header,
  RowsSkeleton,
  Screen,
  Skeleton,
} from '../../components/common';
import { spacing } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { getLayout } from '../../features/previews/layout';
import { useListMyPreviewsQuery } from '../../features/previews/previewsApi';
import { usePreview } from '../../features/previews/usePreview';
import { usePreviewGeneration } from '../../features/previews/usePreviewGeneration';
import { usePreviewUpdate } from '../../features/previews/usePreviewUpdate';
import { ROUTES } from '../../navigation/routes';
import { AdjustmentChips } from './AdjustmentChips';
import { FailureNotice } from './FailureNotice';
import { OtherStones } from './OtherStones';
import { PreviewFooter } from './PreviewFooter';
import { PreviewHeader } from './PreviewHeader';
import { PreviewStage } from './PreviewStage';

const MAX_ROOM_PREVIEW_COUNT = 50;

const LoadedPreview = ({ preview, navigation }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { updatePreview, isUpdating } = usePreviewUpdate();
  const { generatePreview, isGenerating, uploadProgress } =
    usePreviewGeneration();
  const { currentData: roomPage } = useListMyPreviewsQuery({
    roomGroupId: preview.roomGroupId,
    includeUnsaved: true,
    limit: MAX_ROOM_PREVIEW_COUNT,
  });
  const roomPreviews = roomPage?.items ?? [];
  const isBusy = preview.status === 'pending' || isUpdating || isGenerating;
  const progressText =
    uploadProgress === null
      ? t('visualizer.progress')
      : t('media.uploading', { percent: Math.round(100 * uploadProgress) });

  useEffect(() => {
    if (preview.error === 'floor_not_found' && navigation.isFocused()) {
      navigation.navigate(ROUTES.AdjustFloor, { previewId: preview.id });
    }
  }, [navigation, preview.error, preview.id]);

  const openPreview = ({ id, isFloorOutdated, error }) => {
    navigation.setParams({ previewId: id });
    // The floor was corrected after that stone was tried.
    const hasNewerFloor =
      isFloorOutdated ||
      (error === 'floor_not_found' && preview.status === 'done');
    if (hasNewerFloor && isOnline) {
      updatePreview(id, { retry: true });
    }
  };

  const generateStone = async stone => {
    const room = { id: preview.roomGroupId, imageKey: preview.roomImageKey };
    const newPreview = await generatePreview({
      room,
      stone,
      layout: getLayout(preview),
    });
    if (newPreview) {
      openPreview(newPreview);
    }
  };

  return (
    <Screen
      header={<PreviewHeader preview={preview} />}
      footer={<PreviewFooter preview={preview} roomPreviews={roomPreviews} />}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PreviewStage
          preview={preview}
          progressText={isBusy ? progressText : null}
        />
        {preview.status === 'failed' && !isBusy && (
          <View style={styles.section}>
            <FailureNotice
              preview={preview}
              onRetry={() => updatePreview(preview.id, { retry: true })}
            />
          </View>
        )}
        <AdjustmentChips
          preview={preview}
          disabled={isBusy || !isOnline}
          onAdjust={changes => updatePreview(preview.id, changes)}
        />
        <View style={styles.section}>
          <OtherStones
            preview={preview}
            roomPreviews={roomPreviews}
            disabled={isBusy || !isOnline}
            onOpen={openPreview}
            onGenerate={generateStone}
          />
        </View>
      </ScrollView>
    </Screen>
  );
};

export const PreviewScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = usePreview(route.params.previewId);
  const header = <Header title={t('visualizer.room.title')} />;

  if (getQueryState(query) === 'failed') {
    return (
      <Screen header={header} scrollable>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </Screen>
    );
  }
  // `data` holds the previous stone while the next one loads, so the screen keeps its state.
  return query.data ? (
    <LoadedPreview preview={query.data} navigation={navigation} />
  ) : (
    <Screen header={header}>
      <Skeleton height="auto" radius={0} style={styles.stageSkeleton} />
      <RowsSkeleton rowCount={2} style={styles.rowsSkeleton} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  section: { paddingHorizontal: spacing.gutter },
  stageSkeleton: { aspectRatio: 4 / 3 },
  rowsSkeleton: { padding: spacing.gutter },
});
