import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Text, Touchable } from '../../components/common';
import { colors, spacing } from '../../constants';
import { getCityName } from '../../features/city/cities';
import {
  formatEnquiryQuantity,
  formatQuote,
  getEnquiryTitle,
  getResponseTitle,
  hasResponseContent,
} from '../../features/enquiries/enquiryText';
import { ROUTES } from '../../navigation/routes';
import { formatRelativeTime, joinDetails } from '../../utils';
import { EnquiryStatusChip, getStatusKey } from './EnquiryStatusChip';
import { SubjectRow } from './SubjectRow';

const ResponseSummary = ({ enquiry, isReceived }) => {
  const quote = formatQuote(enquiry);

  return (
    <Text numberOfLines={3}>
      <Text
        color={colors.textSecondary}
      >{`${getResponseTitle(enquiry, isReceived)}: `}</Text>
      {quote && <Text weight="bold">{quote}</Text>}
      {quote && enquiry.reply && ' · '}
      {enquiry.reply}
    </Text>
  );
};

/** Opens the enquiry when pressed. `children` are the buttons below its text. */
export const EnquiryCard = ({ enquiry, isReceived = false, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = getEnquiryTitle(enquiry);
  const details = joinDetails([
    formatEnquiryQuantity(enquiry),
    isReceived && enquiry.deliveryCity && getCityName(enquiry.deliveryCity),
    formatRelativeTime(enquiry.createdAt),
  ]);

  return (
    <Card padded={false}>
      <Touchable
        label={`${title}, ${t(getStatusKey(enquiry.status, isReceived))}`}
        accessibilityHint={joinDetails([
          isReceived ? enquiry.buyerName : enquiry.firmName,
          details,
          formatQuote(enquiry),
        ])}
        onPress={() =>
          navigation.navigate(ROUTES.EnquiryDetail, { enquiryId: enquiry.id })
        }
        style={styles.summary}
      >
        <SubjectRow
          thumbnailUrl={enquiry.thumbnailUrl}
          isListing={Boolean(enquiry.listingTitle)}
          title={title}
          subtitle={!isReceived && enquiry.firmName}
          details={details}
        >
          <EnquiryStatusChip status={enquiry.status} isReceived={isReceived} />
        </SubjectRow>
        {hasResponseContent(enquiry) ? (
          <ResponseSummary enquiry={enquiry} isReceived={isReceived} />
        ) : (
          <Text numberOfLines={3}>
            {isReceived && enquiry.buyerName && (
              <Text weight="semibold">{`${enquiry.buyerName}: `}</Text>
            )}
            {enquiry.message}
          </Text>
        )}
      </Touchable>
      {children && <View style={styles.actions}>{children}</View>}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, padding: spacing.md },
  actions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
