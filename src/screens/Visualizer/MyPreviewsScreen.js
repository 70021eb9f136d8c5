import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductGridSkeleton } from '../../components/cards';
import {
  Button,
  ButtonRow,
  Header,
  PagedList,
  Screen,
  StateView,
  Text,
  useBackOverride,
} from '../../components/common';
import { colors } from '../../constants';
import {
  canToggle,
  isSelected,
  MIN_COMPARED_COUNT,
  togglePreview,
} from '../../features/previews/comparison';
import { useGetSavedPreviewPagesInfiniteQuery } from '../../features/previews/previewsApi';
import { ROUTES } from '../../navigation/routes';
import { navigateToTab } from '../../navigation/tabs';
import { getPagedItems } from '../../store';
import { PreviewCard } from './PreviewCard';

export const MyPreviewsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetSavedPreviewPagesInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  // Null unless the user is selecting previews to compare.
  const [selection, setSelection] = useState(null);
  const canCompare =
    getPagedItems(query.currentData).length >= MIN_COMPARED_COUNT;

  useBackOverride(selection !== null, () => setSelection(null));

  const openComparison = () => {
    navigation.navigate(ROUTES.ComparePreviews, {
      previewIds: selection.map(({ id }) => id),
    });
    setSelection(null);
  };

  const renderPreview = ({ item }) =>
    selection ? (
      <PreviewCard
        preview={item}
        selected={isSelected(selection, item)}
        disabled={!canToggle(selection, item)}
        onPress={() => setSelection(togglePreview(selection, item))}
      />
    ) : (
      <PreviewCard
        preview={item}
        onPress={() =>
          navigation.navigate(ROUTES.Preview, { previewId: item.id })
        }
      />
    );

  const footer = selection ? (
    <>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('visualizer.compare.instruction')}
      </Text>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('common.cancel')}
          onPress={() => setSelection(null)}
        />
        <Button
          label={t('visualizer.compare.selected', { count: selection.length })}
          disabled={selection.length < MIN_COMPARED_COUNT}
          onPress={openComparison}
        />
      </ButtonRow>
    </>
  ) : (
    <Button
      icon="compare"
      label={t('visualizer.compare.action')}
      onPress={() => setSelection([])}
    />
  );

  return (
    <Screen
      header={<Header title={t('visualizer.myPreviews.title')} />}
      footer={canCompare && footer}
    >
      <PagedList
        query={query}
        numColumns={2}
        extraData={selection}
        renderItem={renderPreview}
        skeleton={<ProductGridSkeleton />}
        empty={
          <StateView
            icon="sofa-outline"
            title={t('visualizer.myPreviews.emptyTitle')}
            body={t('visualizer.myPreviews.emptyBody')}
            actionLabel={t('visualizer.myPreviews.emptyAction')}
            onAction={() => navigateToTab(navigation, ROUTES.Visualize)}
          />
        }
      />
    </Screen>
  );
};
