import { selectUser } from '../auth/authSlice';
import { draftChanged, draftRemoved, selectDraft } from './listingDraftsSlice';
import { canAutosave, convertValuesToContent, getChanges } from './listingForm';
import { createListingSaver } from './listingSaver';

const AUTOSAVE_DELAY_MS = 2000;

const isEveryFileStored = ({ images, videos }) =>
  [...images, ...videos].every(item => item.key);

/**
 * Keeps one editor's work: on the device at every change, and on the server after a pause if
 * `isAutosaveEnabled`. `baseValues` are the stored listing's form values, or an empty form's.
 */
export const createDraftSession = ({
  store,
  listingId,
  isNew,
  baseValues,
  isAutosaveEnabled,
}) => {
  const { dispatch } = store;
  const ownerId = selectUser(store.getState())?.id;
  const getLocalDraft = () => selectDraft(store.getState(), listingId);
  const saveListing = createListingSaver({
    dispatch,
    listingId,
    isNew,
    isResumed: getLocalDraft() !== undefined,
    // The editor closes after a sign-out, when a save would carry the next user's token.
    isCancelled: () => selectUser(store.getState())?.id !== ownerId,
  });
  let hasChanged = getLocalDraft() !== undefined;
  let isFinished = false;
  let autosaveTimer;

  /** Resolves to whether the server accepted `values`. After a failure, the local draft remains. */
  const trySaving = async (values, options) => {
    const content = convertValuesToContent(values);
    if (!isAutosaveEnabled || !canAutosave(content)) {
      return false;
    }
    return saveListing(content, options).then(
      () => true,
      () => false,
    );
  };

  const discardChanges = () => {
    isFinished = true;
    clearTimeout(autosaveTimer);
    dispatch(draftRemoved(listingId));
  };

  return {
    discardChanges,

    recordChange: values => {
      if (isFinished) {
        return;
      }
      // The form mutates its values, and the store freezes what it is given.
      const snapshot = JSON.parse(JSON.stringify(values));
      hasChanged = true;
      dispatch(
        draftChanged({
          listingId,
          isNew,
          changes: getChanges(baseValues, snapshot),
        }),
      );
      clearTimeout(autosaveTimer);
      autosaveTimer = setTimeout(
        () => trySaving(snapshot, { isAutosave: true }),
        AUTOSAVE_DELAY_MS,
      );
    },

    /** Saves `values` with `status` and removes the local draft. Rejects with the API error. */
    submitValues: async (values, status) => {
      clearTimeout(autosaveTimer);
      await saveListing({ ...convertValuesToContent(values), status });
      discardChanges();
    },

    /** Saves on leaving. Resolves to where the work now is: `server`, `device` or null. */
    closeSession: async values => {
      clearTimeout(autosaveTimer);
      if (isFinished || !hasChanged) {
        return null;
      }
      const draftAtClose = getLocalDraft();
      const isSaved = (await trySaving(values)) && isEveryFileStored(values);
      // Another editor may have opened and changed this draft during the request.
      if (isSaved && getLocalDraft() === draftAtClose) {
        dispatch(draftRemoved(listingId));
        return 'server';
      }
      return getLocalDraft() ? 'device' : null;
    },
  };
};
