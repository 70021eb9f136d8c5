import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { v4 as createUuid } from 'uuid';
import { showToast } from '../../components/modals';
import { i18n } from '../../i18n';
import { createDraftSession } from './draftSession';
import { selectDraft, selectLatestNewDraft } from './listingDraftsSlice';
import {
  applyChanges,
  convertListingToValues,
  createDuplicateValues,
  createEmptyValues,
} from './listingForm';

const findLocalDraft = (state, { listing, sourceListing }) => {
  if (listing) {
    return selectDraft(state, listing.id);
  }
  return sourceListing ? undefined : selectLatestNewDraft(state);
};

const openDraft = (store, { firm, listing, sourceListing }) => {
  const localDraft = findLocalDraft(store.getState(), {
    listing,
    sourceListing,
  });
  const listingId = listing?.id ?? localDraft?.listingId ?? createUuid();
  const baseValues = listing
    ? convertListingToValues(listing)
    : createEmptyValues(firm);
  return {
    listingId,
    isRestored: localDraft !== undefined,
    initialValues: sourceListing
      ? createDuplicateValues(sourceListing)
      : applyChanges(baseValues, localDraft?.changes),
    session: createDraftSession({
      store,
      listingId,
      isNew: !listing,
      baseValues,
      // Buyers must not see half-finished edits of a published listing.
      isAutosaveEnabled: !listing || listing.status === 'draft',
    }),
  };
};

/**
 * The editor's form for `listing`, for a duplicate of `sourceListing`, or for a new listing of
 * `firm`. It starts from the unsaved work on the device, if there is any.
 */
export const useListingForm = options => {
  const store = useStore();
  const [{ listingId, isRestored, initialValues, session }] = useState(() =>
    openDraft(store, options),
  );
  const form = useForm({ defaultValues: initialValues });
  const hasUnsavedChanges = useSelector(
    state => selectDraft(state, listingId) !== undefined,
  );

  useEffect(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => session.recordChange(values),
    });
    return () => {
      unsubscribe();
      session.closeSession(form.getValues()).then(location => {
        if (location) {
          showToast(i18n.t(`editor.savedOn.${location}`));
        }
      });
    };
  }, [form, session]);

  return { form, session, isRestored, hasUnsavedChanges };
};
