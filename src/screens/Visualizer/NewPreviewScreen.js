import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Header,
  IconButton,
  Notice,
  Screen,
  SectionQueryView,
  RowsSkeleton,
  Text,
} from '../../components/common';
import { showToast } from '../../components/modals';
import { colors, spacing } from '../../constants';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import { useGetMyPreviewQuotaQuery } from '../../features/previews/previewsApi';
import {
  createListingStone,
  deduplicateStones,
} from '../../features/previews/stones';
import { usePreviewGeneration } from '../../features/previews/usePreviewGeneration';
import { useRoomSelection } from '../../features/previews/useRoomSelection';
import { useSuggestedStones } from '../../features/previews/useSuggestedStones';
import { ROUTES } from '../../navigation/routes';
import { useGetListingQuery } from '../../store';
import { GenerateButton } from './GenerateButton';
import { QuotaHeader } from './QuotaHeader';
import { RecentPreviews } from './RecentPreviews';
import { RoomPicker } from './RoomPicker';
import { SelectedStoneCard } from './SelectedStoneCard';
import { StonePicker } from './StonePicker';

/** The Visualize tab, and the screen that a product opens with its `listingId`. */
export const NewPreviewScreen = ({ navigation, route }) => {
  const listingId = route.params?.listingId;
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const generation = usePreviewGeneration();
  const { currentData: quota } = useGetMyPreviewQuotaQuery(undefined, {
    skip: !user,
  });
  const listingQuery = useGetListingQuery(
    listingId ? { id: listingId } : skipToken,
  );
  const { rooms, selectedRoom, selectRoom, selectPreviewRoom } =
    useRoomSelection();
  const suggestions = useSuggestedStones();
  const [chosenStone, setChosenStone] = useState(null);

  const productStones = listingQuery.currentData
    ? [createListingStone(listingQuery.currentData)]
    : [];
  const offeredStones = deduplicateStones([
    ...productStones,
    ...suggestions.stones,
  ]);
  const stone =
    chosenStone ?? (listingId ? productStones[0] : offeredStones[0]);
  const isStoneOffered =
    !stone || offeredStones.some(({ id }) => id === stone.id);

  const generate = async () => {
    const preview = await generation.generatePreview({
      room: selectedRoom,
      stone,
    });
    if (preview) {
      selectPreviewRoom(preview);
      navigation.navigate(ROUTES.Preview, { previewId: preview.id });
    }
  };

  const header = (
    <Header
      title={t('visualizer.title')}
      actions={
        <IconButton
          variant="header"
          icon="bookmark-multiple-outline"
          label={t('visualizer.myPreviews.title')}
          onPress={() =>
            requireSignIn(() => navigation.navigate(ROUTES.MyPreviews))
          }
        />
      }
    />
  );
  const footer = (
    <GenerateButton
      generation={generation}
      remainingCount={quota?.remaining}
      onPress={() =>
        stone
          ? requireSignIn(generate)
          : showToast(t('visualizer.stone.required'), 'error')
      }
    />
  );

  return (
    <Screen scrollable header={header} footer={footer}>
      <RoomPicker
        rooms={rooms}
        selectedRoom={selectedRoom}
        onSelect={selectRoom}
      />
      <View style={styles.section}>
        <QuotaHeader
          title={t('visualizer.stone.choose')}
          remainingCount={quota?.remaining}
        />
        <StonePicker
          stones={isStoneOffered ? offeredStones : [stone, ...offeredStones]}
          selectedId={stone?.id}
          isLoading={suggestions.query.isLoading}
          onSelect={setChosenStone}
        >
          {stone && (
            <SelectedStoneCard stone={stone} onChange={setChosenStone} />
          )}
          {!stone && (
            <SectionQueryView
              query={listingId ? listingQuery : suggestions.query}
              skeleton={<RowsSkeleton rowCount={1} />}
            >
              {() => <Notice message={t('visualizer.stone.required')} />}
            </SectionQueryView>
          )}
        </StonePicker>
      </View>
      {user && <RecentPreviews />}
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('visualizer.tip')}
      </Text>
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
