import { useState } from 'react';
import { showErrorToast } from '../../components/modals';
import { useDispatch } from 'react-redux';
import { useApplyBulkActionMutation } from '../../store';
import { toggleValue } from '../../utils';
import { catalogueApi } from './catalogueApi';

const NO_SELECTION = { ids: null, isAll: false, refusalCodesById: {} };

/**
 * Multi-select over the listings that match `filter`. `selectedIds` is null outside selection
 * mode. After a refused action, `refusalCodesById` holds the cause for each listing at fault.
 */
export const useCatalogueSelection = filter => {
  const dispatch = useDispatch();
  const [{ ids, isAll, refusalCodesById }, setSelection] =
    useState(NO_SELECTION);
  const [isSelectingAll, setIsSelectingAll] = useState(false);
  const [applyBulkAction, { isLoading, originalArgs }] =
    useApplyBulkActionMutation();

  const selectIds = nextIds => setSelection({ ...NO_SELECTION, ids: nextIds });

  const toggleId = id =>
    setSelection(current => ({
      ...current,
      isAll: false,
      ids: toggleValue(current.ids ?? [], id),
    }));

  // The ids come from the server, so that the pages not yet loaded are included.
  const selectAll = async () => {
    setIsSelectingAll(true);
    const { data, error } = await dispatch(
      catalogueApi.endpoints.listOwnListingIds.initiate(filter, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    setIsSelectingAll(false);
    if (error) {
      showErrorToast(error);
      return;
    }
    // Any change of selection or filter during the request replaces `ids`, and takes precedence.
    setSelection(current =>
      current.ids === ids
        ? { ...NO_SELECTION, ids: data.ids, isAll: true }
        : current,
    );
  };

  /** Resolves to `{changedCount}`, or to null if some listings were refused. Rejects otherwise. */
  const applyAction = async request => {
    const { data, error } = await applyBulkAction({
      bulkRequest: { ...request, ids },
    });
    if (error?.code === 'bulk_action_refused') {
      setSelection(current => ({ ...current, refusalCodesById: error.fields }));
      return null;
    }
    if (error) {
      throw error;
    }
    setSelection(NO_SELECTION);
    return data;
  };

  return {
    selectedIds: ids,
    refusedIds: (ids ?? []).filter(id => refusalCodesById[id]),
    refusalCodesById,
    isAllSelected: isAll,
    isSelectingAll,
    pendingAction: isLoading ? originalArgs.bulkRequest.action : null,
    selectIds,
    toggleId,
    selectAll,
    applyAction,
  };
};
