import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Chip,
  Icon,
  IconButton,
  ListGroup,
  ScreenScrollView,
  SectionHeader,
  Text,
  Touchable,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import {
  recentSearchesCleared,
  recentSearchRemoved,
  selectRecentSearches,
} from '../../features/search/recentSearchesSlice';

const EXAMPLES_BY_TAB = {
  products: [
    'makrana',
    'blackGranite',
    'kota',
    'greenMarble',
    'countertop',
    'temple',
  ],
  firms: ['manufacturers', 'suppliers', 'traders'],
  categories: ['tiles', 'temple', 'transport', 'cutting'],
};

const RecentSearchRow = ({ query, onSelect }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return (
    <View style={styles.recentRow}>
      <Touchable
        label={query}
        onPress={() => onSelect(query)}
        style={styles.recentQuery}
      >
        <Icon name="history" color={colors.textSecondary} />
        <Text numberOfLines={1} style={styles.recentText}>
          {query}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={t('search.removeRecent', { query })}
        color={colors.textSecondary}
        onPress={() => dispatch(recentSearchRemoved(query))}
      />
    </View>
  );
};

/** What the screen shows before there is a query: recent searches, then examples for `tab`. */
export const SearchSuggestions = ({ tab, onSelect }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recentQueries = useSelector(selectRecentSearches);
  const examples = EXAMPLES_BY_TAB[tab].map(key => t(`search.examples.${key}`));

  return (
    <ScreenScrollView
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {recentQueries.length > 0 && (
        <View>
          <SectionHeader
            title={t('search.recent')}
            actionLabel={t('common.clear')}
            onAction={() => dispatch(recentSearchesCleared())}
          />
          <ListGroup>
            {recentQueries.map(query => (
              <RecentSearchRow key={query} query={query} onSelect={onSelect} />
            ))}
          </ListGroup>
        </View>
      )}
      <View>
        <SectionHeader title={t('search.examplesTitle')} />
        <View style={styles.examples}>
          {examples.map(example => (
            <Chip
              key={example}
              label={example}
              onPress={() => onSelect(example)}
            />
          ))}
        </View>
      </View>
      <Text variant="caption" color={colors.textSecondary}>
        {t(`search.tips.${tab}`)}
      </Text>
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, gap: spacing.sm },
  recentRow: { flexDirection: 'row', alignItems: 'center' },
  recentQuery: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
  },
  recentText: { flex: 1 },
  examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
