import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { getPagedItems } from '../../store/pagedQuery';
import { getErrorMessage } from '../../utils';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { ScreenScrollView } from './Screen';
import { RowsSkeleton } from './Skeleton';
import { usePullToRefresh } from './usePullToRefresh';
import { getQueryState } from './queryState';

const CELL_PADDING = spacing.gridGap / 2;
// FlashList otherwise holds the scroll offset and hides items that are prepended.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemId = item => item.id;

const getItems = data => data?.items ?? getPagedItems(data);

const NextPageStatus = ({ query }) => {
  const { t } = useTranslation();

  return query.isError && !query.isFetching ? (
    <Notice
      tone="red"
      message={getErrorMessage(query.error)}
      actionLabel={t('common.retry')}
      onAction={() => query.fetchNextPage()}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.primary}
      style={styles.spinner}
    />
  );
};

/**
 * A virtualised list with paging, pull to refresh and every state. `query` is the result of an
 * infinite query whose pages are `{items}`, or of a plain query for one such page.
 * `header` is shown in all states, `empty` when there are no items, `footer` after the last page.
 */
export const PagedList = ({
  query,
  renderItem,
  keyExtractor = getItemId,
  header,
  footer,
  empty,
  skeleton = <RowsSkeleton />,
  ...props
}) => {
  const state = getQueryState(query);
  const refreshControl = usePullToRefresh(query.refetch);
  const items = useMemo(() => getItems(query.currentData), [query.currentData]);

  if (state !== 'loaded' || items.length === 0) {
    return (
      <ScreenScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.stateContent}
      >
        {header && <View>{header}</View>}
        {state === 'loading' && skeleton}
        {state === 'failed' && (
          <ErrorState error={query.error} onRetry={query.refetch} />
        )}
        {state === 'loaded' && empty}
      </ScreenScrollView>
    );
  }

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  };

  return (
    <FlashList
      data={items}
      keyExtractor={keyExtractor}
      renderItem={info => (
        <View style={[styles.cell, props.numColumns > 1 && styles.gridCell]}>
          {renderItem(info)}
        </View>
      )}
      ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
      ListFooterComponent={
        <View style={styles.cell}>
          {query.hasNextPage ? <NextPageStatus query={query} /> : footer}
        </View>
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.listContent}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  listContent: { padding: spacing.gutter - CELL_PADDING },
  stateContent: { gap: spacing.gridGap },
  cell: { padding: CELL_PADDING },
  gridCell: { flex: 1 },
  spinner: { padding: spacing.lg },
});
