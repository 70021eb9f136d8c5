import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  DetailTable,
  Icon,
  PriceText,
  Text,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { useOpenListing } from '../../features/browse/useOpenListing';
import { getCityName } from '../../features/city/cities';
import {
  formatEnquiryQuantity,
  getEnquiryTitle,
  getResponseTitle,
  hasResponseContent,
} from '../../features/enquiries/enquiryText';
import { formatRelativeTime, formatRupees } from '../../utils';
import { SubjectRow } from './SubjectRow';

const MessageCard = ({ title, time, style, children }) => (
  <Card style={[styles.message, style]}>
    <View style={styles.messageHeader}>
      <Text variant="label" role="heading" style={styles.messageTitle}>
        {title}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        {formatRelativeTime(time)}
      </Text>
    </View>
    {children}
  </Card>
);

const ResponseCard = ({ enquiry, isReceived }) => {
  const { t } = useTranslation();
  const { quantity, quantityUnit, quotedPrice, quotedUnit, reply } = enquiry;

  return (
    <MessageCard
      title={getResponseTitle(enquiry, isReceived)}
      time={enquiry.respondedAt}
      style={styles.response}
    >
      {Boolean(quotedPrice) && (
        <PriceText
          variant="display"
          priceMin={quotedPrice}
          priceUnit={quotedUnit}
        />
      )}
      {Boolean(quotedPrice) && quotedUnit === quantityUnit && (
        <Text color={colors.textSecondary}>
          {t('enquiries.quoteTotal', {
            total: formatRupees(Math.round(quotedPrice * quantity)),
            quantity: formatEnquiryQuantity(enquiry),
          })}
        </Text>
      )}
      {Boolean(reply) && <Text selectable>{reply}</Text>}
    </MessageCard>
  );
};

const ListingLink = ({ enquiry }) => {
  const { t } = useTranslation();
  const openListing = useOpenListing();
  const { isListingVisible, listingId, thumbnailUrl } = enquiry;
  const title = getEnquiryTitle(enquiry);

  return (
    <Card
      {...(isListingVisible && {
        label: title,
        onPress: () => openListing(listingId),
      })}
    >
      <SubjectRow
        isListing
        thumbnailUrl={thumbnailUrl}
        title={title}
        details={t(
          isListingVisible ? 'enquiries.viewListing' : 'enquiries.listingGone',
        )}
      >
        {isListingVisible && <Icon name="chevron-right" color={colors.text} />}
      </SubjectRow>
    </Card>
  );
};

/** The cards of an enquiry that its buyer and its seller both see. */
export const EnquiryBody = ({ enquiry, isReceived = false }) => {
  const { t } = useTranslation();
  const rows = [
    { label: t('enquiries.quantity'), value: formatEnquiryQuantity(enquiry) },
    {
      label: t('enquiries.deliveryCity'),
      value: enquiry.deliveryCity && getCityName(enquiry.deliveryCity),
    },
    {
      label: t('enquiries.contactPref'),
      value: t(`enquiries.preference.${enquiry.contactPref}`),
    },
  ];

  return (
    <>
      {Boolean(enquiry.listingTitle) && <ListingLink enquiry={enquiry} />}
      {hasResponseContent(enquiry) && (
        <ResponseCard enquiry={enquiry} isReceived={isReceived} />
      )}
      <MessageCard
        title={t(isReceived ? 'enquiries.message' : 'enquiries.ownMessage')}
        time={enquiry.createdAt}
      >
        <Text selectable>{enquiry.message}</Text>
      </MessageCard>
      <DetailTable rows={rows} />
    </>
  );
};

const styles = StyleSheet.create({
  message: { gap: spacing.xs },
  messageHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  messageTitle: { flex: 1 },
  response: { backgroundColor: colors.primaryTint },
});
