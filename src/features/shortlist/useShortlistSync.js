import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast } from '../../components/modals';
import { api, useUpdateShortlistMutation } from '../../store';
import { selectToken } from '../auth/authSlice';
import { isTransientError, useOutbox } from '../connectivity/useOutbox';
import { selectSendableChanges, useGetShortlistQuery } from './shortlistApi';
import { shortlistChangesSettled } from './shortlistSlice';

const getListingIds = (changes, isSaved) =>
  changes
    .filter(change => change.isSaved === isSaved)
    .map(change => change.listing.id);

/** While signed in, keeps the account's shortlist loaded and sends the changes made on this phone. */
export const useShortlistSync = () => {
  const dispatch = useDispatch();
  const isSignedIn = Boolean(useSelector(selectToken));
  const sendableChanges = useSelector(selectSendableChanges);
  const [updateShortlist] = useUpdateShortlistMutation();
  useGetShortlistQuery(undefined, { skip: !isSignedIn });

  useOutbox(
    isSignedIn && sendableChanges.length > 0 && sendableChanges,
    async changes => {
      const { data, error } = await updateShortlist({
        shortlistChanges: {
          addedIds: getListingIds(changes, true),
          removedIds: getListingIds(changes, false),
        },
      });
      // After `shortlist_full`, the refetched list limits the additions of the retry.
      if (isTransientError(error) || error?.code === 'shortlist_full') {
        return false;
      }
      if (error) {
        showErrorToast(error);
      } else {
        // Otherwise the old list would show between settling the changes and the refetch.
        dispatch(
          api.util.updateQueryData('getShortlist', undefined, () => data),
        );
      }
      dispatch(shortlistChangesSettled(changes.map(change => change.id)));
      return true;
    },
  );
};
