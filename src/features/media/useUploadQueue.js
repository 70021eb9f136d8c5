import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useIsOnline } from '../connectivity/useIsOnline';
import { uploadFile } from './mediaApi';
import { isUploadPending } from './mediaItems';

const MAX_CONCURRENT_UPLOADS = 2;

const abortRequests = (requestsById, shouldAbort) =>
  requestsById.forEach((request, id) => {
    if (shouldAbort(id)) {
      requestsById.delete(id);
      request.abort();
    }
  });

/**
 * Uploads the pending MediaItems in `items` while online, and aborts the upload of one that is
 * removed. `onSettled(id, changes)` receives the stored file's fields, or `{error}`.
 * Returns the progress, from 0 to 1, by item id.
 */
export const useUploadQueue = ({ items, purpose, onSettled }) => {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [progressById, setProgressById] = useState({});
  const requestsById = useRef(new Map()).current;

  useEffect(() => {
    const startUpload = async ({ id, file }) => {
      const onProgress = progress =>
        setProgressById(current => ({ ...current, [id]: progress }));
      const request = dispatch(uploadFile({ file, purpose, onProgress }));
      requestsById.set(id, request);
      const { data, error } = await request;
      if (requestsById.get(id) === request) {
        requestsById.delete(id);
        onProgress(0);
        onSettled(id, data ?? { error });
      }
    };

    const pendingItems = items.filter(isUploadPending);
    abortRequests(
      requestsById,
      id => !pendingItems.some(item => item.id === id),
    );
    if (isOnline) {
      pendingItems
        .filter(item => !requestsById.has(item.id))
        .slice(0, MAX_CONCURRENT_UPLOADS - requestsById.size)
        .forEach(startUpload);
    }
  }, [dispatch, isOnline, items, onSettled, purpose, requestsById]);

  useEffect(
    () => () => abortRequests(requestsById, () => true),
    [requestsById],
  );

  return progressById;
};
