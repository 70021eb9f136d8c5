import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { previewsApi, useGetPreviewQuery } from './previewsApi';

const POLLING_INTERVAL_MS = 1500;

/** Returns the query of a preview, and polls it while pending in case the socket is down. */
export const usePreview = id => {
  const dispatch = useDispatch();
  const { currentData } = previewsApi.endpoints.getPreview.useQueryState({
    id,
  });
  const isPending = currentData?.status === 'pending';
  const wasPendingRef = useRef(false);

  // A finished render also changes the lists and, if it failed, the quota.
  useEffect(() => {
    if (wasPendingRef.current && !isPending) {
      dispatch(previewsApi.util.invalidateTags(['previews']));
    }
    wasPendingRef.current = isPending;
  }, [dispatch, isPending]);

  return useGetPreviewQuery(
    { id },
    {
      pollingInterval: isPending ? POLLING_INTERVAL_MS : 0,
      refetchOnMountOrArgChange: true,
    },
  );
};
