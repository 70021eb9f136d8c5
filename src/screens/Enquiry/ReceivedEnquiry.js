import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Header,
  ListGroup,
  ListRow,
  Notice,
  OfflineHint,
  Screen,
  ScreenScrollView,
} from '../../components/common';
import { showErrorToast } from '../../components/modals';
import { BlockBuyerButton } from '../../components/trust';
import { formatPhoneNumber } from '../../features/auth/phone';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { getBuyerName } from '../../features/enquiries/enquiryText';
import { useInboxActions } from '../../features/enquiries/useInboxActions';
import { useUpdateEnquiryMutation } from '../../store';
import { EnquiryBody } from './EnquiryBody';
import { EnquiryStatusChip } from './EnquiryStatusChip';
import { useQuoteSheet } from './QuoteSheet';
import { SellerActions } from './SellerActions';

const MarkRespondedButton = ({ enquiryId }) => {
  const { t } = useTranslation();
  const [updateEnquiry, { isLoading }] = useUpdateEnquiryMutation();
  const markResponded = () =>
    updateEnquiry({ id: enquiryId, enquiryChanges: { status: 'responded' } })
      .unwrap()
      .catch(showErrorToast);

  return (
    <Button
      variant="tint"
      icon="check"
      compact
      label={t('enquiries.markResponded')}
      loading={isLoading}
      requiresNetwork
      onPress={markResponded}
    />
  );
};

/** The seller's view of an enquiry. Opening it marks it read. */
export const ReceivedEnquiry = ({ enquiry, refreshControl }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isReadOnly, markRead } = useInboxActions();
  const { openQuoteSheet, quoteSheet } = useQuoteSheet();
  const { id, status } = enquiry;

  useEffect(() => {
    if (isOnline) {
      markRead({ id, status });
    }
  }, [id, isOnline, markRead, status]);

  const footer = !isReadOnly && (
    <>
      <OfflineHint message={t('enquiries.quote.offline')} />
      <SellerActions enquiry={enquiry} onQuote={openQuoteSheet} />
      {status !== 'responded' && <MarkRespondedButton enquiryId={id} />}
    </>
  );

  return (
    <Screen
      header={
        <Header
          title={t('enquiries.detailTitle')}
          actions={<BlockBuyerButton enquiryId={id} />}
        />
      }
      footer={footer}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        {isReadOnly && (
          <Notice tone="amber" message={t('enquiries.readOnly')} />
        )}
        <ListGroup>
          <ListRow
            leading={<Avatar name={enquiry.buyerName} />}
            title={getBuyerName(enquiry)}
            maxTitleLines={2}
            subtitle={formatPhoneNumber(enquiry.buyerPhone)}
            trailing={<EnquiryStatusChip status={status} isReceived />}
          />
        </ListGroup>
        <EnquiryBody enquiry={enquiry} isReceived />
      </ScreenScrollView>
      {quoteSheet}
    </Screen>
  );
};
