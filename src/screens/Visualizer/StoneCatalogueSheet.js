import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductGridSkeleton } from '../../components/cards';
import {
  Card,
  Chip,
  ChipRow,
  PagedList,
  RemoteImage,
  SearchInput,
  StateView,
} from '../../components/common';
import { BottomSheet } from '../../components/modals';
import { limits, radii, spacing } from '../../constants';
import { useGetListingPagesInfiniteQuery } from '../../features/browse/browseApi';
import {
  createListingStone,
  FLOORING_CATEGORIES,
} from '../../features/previews/stones';
import { useSearchText } from '../../features/search/useSearchText';
import { StoneCaption } from './StoneCaption';

const StoneCard = ({ stone, onSelect }) => (
  <Card
    padded={false}
    label={stone.listing.title}
    onPress={() => onSelect(stone)}
    style={styles.card}
  >
    <RemoteImage url={stone.thumbnailUrl} style={styles.photo} />
    <StoneCaption stone={stone} />
  </Card>
);

/** Searches the products of all India. */
export const StoneCatalogueSheet = ({ onSelect, onClose }) => {
  const { t } = useTranslation();
  const { text, queryText, changeText } = useSearchText();
  const [category, setCategory] = useState(undefined);
  const query = useGetListingPagesInfiniteQuery({
    kind: 'product',
    category,
    q: queryText ?? undefined,
  });

  return (
    <BottomSheet
      visible
      fullHeight
      title={t('visualizer.stone.choose')}
      onClose={onClose}
    >
      <View style={styles.search}>
        <SearchInput
          outlined
          value={text}
          maxLength={limits.optionQuery.maxLength}
          placeholder={t('visualizer.stone.search')}
          onChangeText={changeText}
        />
      </View>
      <ChipRow>
        {[undefined, ...FLOORING_CATEGORIES].map(value => (
          <Chip
            key={value ?? 'all'}
            label={value ? t(`enums.category.${value}`) : t('common.all')}
            selected={value === category}
            onPress={() => setCategory(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        query={query}
        numColumns={2}
        skeleton={<ProductGridSkeleton cardCount={4} />}
        renderItem={({ item }) => (
          <StoneCard stone={createListingStone(item)} onSelect={onSelect} />
        )}
        empty={
          <StateView
            icon="magnify"
            title={t('visualizer.stone.noResults')}
            body={t('visualizer.stone.noResultsBody')}
          />
        }
      />
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
  card: { flex: 1 },
  photo: {
    aspectRatio: 4 / 3,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
