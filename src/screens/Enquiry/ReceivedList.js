import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Chip,
  ChipRow,
  Notice,
  PagedList,
  StateView,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { useGetReceivedEnquiryPagesInfiniteQuery } from '../../features/enquiries/enquiriesApi';
import { useInboxActions } from '../../features/enquiries/useInboxActions';
import { ROUTES } from '../../navigation/routes';
import { EnquiryCard } from './EnquiryCard';
import { useQuoteSheet } from './QuoteSheet';
import { SellerActions } from './SellerActions';

const STATUS_FILTERS = [undefined, 'new', 'read', 'responded'];

const EmptyInbox = ({ status, onClearFilter }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return status ? (
    <StateView
      icon="inbox-outline"
      title={t(`enquiries.emptyFilter.${status}`)}
      actionLabel={t('enquiries.emptyFilter.action')}
      onAction={onClearFilter}
    />
  ) : (
    <StateView
      icon="inbox-outline"
      title={t('enquiries.emptyInbox.title')}
      body={t('enquiries.emptyInbox.body')}
      actionLabel={t('enquiries.emptyInbox.action')}
      onAction={() => navigation.navigate(ROUTES.Catalogue)}
    />
  );
};

/** The seller's inbox. */
export const ReceivedList = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useState();
  const query = useGetReceivedEnquiryPagesInfiniteQuery({ status });
  const { isReadOnly, markRead } = useInboxActions();
  const { openQuoteSheet, quoteSheet } = useQuoteSheet();

  const renderEnquiry = ({ item: enquiry }) => (
    <EnquiryCard enquiry={enquiry} isReceived>
      {enquiry.status !== 'responded' && !isReadOnly && (
        <SellerActions
          enquiry={enquiry}
          onAction={markRead}
          onQuote={openQuoteSheet}
        />
      )}
    </EnquiryCard>
  );

  return (
    <>
      <ChipRow style={styles.filters}>
        {STATUS_FILTERS.map(filter => (
          <Chip
            key={filter ?? 'all'}
            label={t(filter ? `enquiries.status.${filter}` : 'common.all')}
            selected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </ChipRow>
      <PagedList
        key={status}
        query={query}
        renderItem={renderEnquiry}
        header={
          isReadOnly && (
            <Notice tone="amber" message={t('enquiries.readOnly')} />
          )
        }
        empty={
          <EmptyInbox
            status={status}
            onClearFilter={() => setStatus(undefined)}
          />
        }
      />
      {quoteSheet}
    </>
  );
};

const styles = StyleSheet.create({
  // The list below has its own top gutter, which the row overlaps.
  filters: {
    zIndex: 1,
    marginTop: spacing.xs,
    marginBottom: -spacing.md,
    backgroundColor: colors.canvas,
  },
});
