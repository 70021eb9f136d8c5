import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getQueryState,
  Header,
  QueryView,
  Screen,
} from '../../components/common';
import { useGetListingQuery, useGetMyFirmQuery } from '../../store';
import { EditorSkeleton } from './EditorSkeleton';
import { ListingForm } from './ListingForm';
import { ListingPreview } from './ListingPreviewScreen';

/** Edits `listingId`, duplicates `sourceListingId`, or starts a new listing. */
export const ListingEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { listingId, sourceListingId } = route.params ?? {};
  const loadedListingId = listingId ?? sourceListingId;
  const firmQuery = useGetMyFirmQuery();
  const listingQuery = useGetListingQuery(
    loadedListingId ? { id: loadedListingId } : skipToken,
  );
  const [restartCount, setRestartCount] = useState(0);
  const title = t(listingId ? 'editor.editTitle' : 'editor.newTitle');

  const pendingQuery = [
    firmQuery,
    ...(loadedListingId ? [listingQuery] : []),
  ].find(query => getQueryState(query) !== 'loaded');
  if (pendingQuery) {
    return (
      <Screen header={<Header title={title} />} scrollable>
        <QueryView query={pendingQuery} skeleton={<EditorSkeleton />} />
      </Screen>
    );
  }

  const firm = firmQuery.currentData;
  const listing = listingQuery.currentData;
  if (listingId && firm.status === 'suspended') {
    return (
      <ListingPreview
        title={t('editor.viewTitle')}
        listing={listing}
        notice={{ tone: 'red', message: t('catalogue.suspended') }}
      />
    );
  }
  return (
    <ListingForm
      key={`${loadedListingId}:${restartCount}`}
      title={title}
      firm={firm}
      listing={listingId && listing}
      sourceListing={sourceListingId && listing}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
};
