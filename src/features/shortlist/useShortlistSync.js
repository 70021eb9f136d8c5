import { useDispatch, useSelector } from 'react-redux';
import { showErrorToast } from '../../components/modals';
import { api, useUpdateShortlistMutation } from '../../store';
import { selectToken } from '../auth/authSlice';
import { isTransientError, useOutbox } from '../connectivity/useOutbox';
import { useGetShortlistQuery } from './shortlistApi';
import {
  selectShortlistChanges,
  shortlistChangesSettled,
} from './shortlistSlice';

const getListingIds = (changes, isSaved) =>
  changes
    .filter(change => change.isSaved === isSaved)
    .map(change => change.listing.id);

/** While signed in, keeps the account's shortlist loaded and sends the changes made on this phone. */
export const useShortlistSync = () => {
  const dispatch = useDispatch();
  const isSignedIn = Boolean(useSelector(selectToken));
  const unsentChanges = useSelector(selectShortlistChanges);
  const [updateShortlist] = useUpdateShortlistMutation();
  useGetShortlistQuery(undefined, { skip: !isSignedIn });

  useOutbox(
    isSignedIn && unsentChanges.length > 0 && unsentChanges,
    async changes => {
      const { data, error } = await updateShortlist({
        shortlistChanges: {
          addedIds: getListingIds(changes, true),
          removedIds: getListingIds(changes, false),
        },
      });
      if (isTransientError(error)) {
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
