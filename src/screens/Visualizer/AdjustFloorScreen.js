import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  getQueryState,
  Header,
  IconButton,
  OfflineHint,
  QueryView,
  Screen,
  Skeleton,
  Text,
} from '../../components/common';
import { DiscardGuard } from '../../components/forms';
import { showToast } from '../../components/modals';
import { colors } from '../../constants';
import { getRoomSize } from '../../features/previews/geometry';
import { useGetPreviewQuery } from '../../features/previews/previewsApi';
import {
  BRUSH_RADII,
  MAX_STROKE_COUNT,
  splitStroke,
} from '../../features/previews/strokes';
import { usePreviewUpdate } from '../../features/previews/usePreviewUpdate';
import { BrushControls } from './BrushControls';
import { EditorStage } from './EditorStage';
import { FloorCanvas } from './FloorCanvas';

const getHintKey = (isFloorMissing, isReset) => {
  if (isFloorMissing) {
    return 'visualizer.floor.markHint';
  }
  return isReset ? 'visualizer.floor.resetHint' : 'visualizer.floor.hint';
};

const FloorEditor = ({ preview, navigation }) => {
  const { t } = useTranslation();
  const { updatePreview, isUpdating } = usePreviewUpdate();
  const [brush, setBrush] = useState({
    mode: 'add',
    radius: BRUSH_RADII.medium,
  });
  // One list of strokes for each edit; the first is the server's.
  const [history, setHistory] = useState([preview.strokes]);
  const [isApplied, setIsApplied] = useState(false);
  const strokes = history[history.length - 1];
  const hasEdits = history.length > 1;
  const isFloorMissing = preview.error === 'floor_not_found';

  // Going back waits for the render that disables the discard guard.
  useEffect(() => {
    if (isApplied) {
      navigation.goBack();
    }
  }, [isApplied, navigation]);

  const addStroke = stroke => {
    const newStrokes = [...strokes, ...splitStroke(stroke)];
    if (newStrokes.length > MAX_STROKE_COUNT) {
      showToast(t('visualizer.floor.strokeLimit'), 'error');
    } else {
      setHistory([...history, newStrokes]);
    }
  };

  const applyStrokes = async () =>
    setIsApplied(await updatePreview(preview.id, { strokes }));

  const header = (
    <Header
      title={t(
        isFloorMissing ? 'visualizer.floor.mark' : 'visualizer.floor.title',
      )}
      actions={
        <>
          <IconButton
            variant="header"
            icon="restore"
            label={t('visualizer.floor.reset')}
            disabled={strokes.length === 0}
            onPress={() => setHistory([...history, []])}
          />
          <IconButton
            variant="header"
            icon="undo"
            label={t('visualizer.floor.undo')}
            disabled={!hasEdits}
            onPress={() => setHistory(history.slice(0, -1))}
          />
        </>
      }
    />
  );
  const footer = (
    <>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t(getHintKey(isFloorMissing, hasEdits && strokes.length === 0))}
      </Text>
      <BrushControls brush={brush} onChange={setBrush} onStroke={addStroke} />
      <OfflineHint />
      <Button
        requiresNetwork
        label={t('visualizer.apply')}
        loading={isUpdating}
        disabled={!hasEdits}
        onPress={applyStrokes}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <EditorStage imageSize={getRoomSize(preview)}>
        {size => (
          <FloorCanvas
            roomUrl={preview.roomImageUrl}
            maskUrl={preview.floorMaskUrl}
            strokes={strokes}
            brush={brush}
            size={size}
            onStroke={addStroke}
          />
        )}
      </EditorStage>
      <DiscardGuard enabled={hasEdits && !isApplied} />
    </Screen>
  );
};

export const AdjustFloorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const query = useGetPreviewQuery({ id: route.params.previewId });

  return getQueryState(query) === 'loaded' ? (
    <FloorEditor preview={query.currentData} navigation={navigation} />
  ) : (
    <Screen header={<Header title={t('visualizer.floor.title')} />} scrollable>
      <QueryView
        query={query}
        skeleton={<Skeleton height="auto" style={styles.skeleton} />}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 4 / 3 },
});
