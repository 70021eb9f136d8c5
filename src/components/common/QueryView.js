import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './Skeleton';
import { getQueryState } from './queryState';

/** Calls `children(data)` once the RTK Query result `query` has data, and draws every other state. */
export const QueryView = ({ query, skeleton, children }) => {
  const state = getQueryState(query);

  if (state === 'loaded') {
    return children(query.currentData);
  }
  if (state === 'failed') {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return skeleton ?? <RowsSkeleton rowCount={4} style={styles.skeleton} />;
};

const styles = StyleSheet.create({
  skeleton: { padding: spacing.gutter },
});
