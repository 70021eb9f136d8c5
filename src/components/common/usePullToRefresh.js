import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../../constants';
import { showErrorToast } from '../modals/Toast';

/** Returns a `refreshControl` element that spins until `refetch` settles, and reports its failure. */
export const usePullToRefresh = refetch => {
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    const result = await refetch();
    setIsRefreshing(false);
    if (result?.error) {
      showErrorToast(result.error);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
};
