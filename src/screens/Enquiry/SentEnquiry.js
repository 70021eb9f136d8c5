import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ButtonRow,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
} from '../../components/common';
import { useFirmContact } from '../../features/contact/useFirmContact';
import { ROUTES } from '../../navigation/routes';
import { useGetFirmQuery } from '../../store';
import { EnquiryBody } from './EnquiryBody';
import { EnquiryStatusChip } from './EnquiryStatusChip';

const FollowUpButtons = ({ enquiry, firm }) => {
  const { t } = useTranslation();
  const listing = enquiry.isListingVisible
    ? { id: enquiry.listingId, title: enquiry.listingTitle }
    : undefined;
  const { callFirm, messageFirm } = useFirmContact({ firm, listing });

  return (
    <ButtonRow>
      <Button
        compact
        variant="outline"
        icon="phone"
        label={t('contact.call')}
        onPress={callFirm}
      />
      {Boolean(firm.whatsapp) && (
        <Button
          compact
          icon="whatsapp"
          label={t('contact.whatsapp')}
          onPress={messageFirm}
        />
      )}
    </ButtonRow>
  );
};

/** The buyer's view of an enquiry. */
export const SentEnquiry = ({ enquiry, refreshControl }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { firmId, firmName, isFirmVisible, status } = enquiry;
  const { currentData: firm } = useGetFirmQuery(
    { id: firmId },
    { skip: !isFirmVisible },
  );

  return (
    <Screen
      header={<Header title={t('enquiries.detailTitle')} />}
      footer={firm && <FollowUpButtons enquiry={enquiry} firm={firm} />}
    >
      <ScreenScrollView refreshControl={refreshControl}>
        <ListGroup>
          <ListRow
            leading={<Avatar name={firmName} url={firm?.logoUrl} />}
            title={firmName}
            maxTitleLines={2}
            subtitle={t(
              isFirmVisible
                ? `enquiries.progress.${status}`
                : 'enquiries.firmGone',
            )}
            trailing={<EnquiryStatusChip status={status} />}
            showChevron={false}
            onPress={
              isFirmVisible
                ? () => navigation.navigate(ROUTES.FirmProfile, { firmId })
                : undefined
            }
          />
        </ListGroup>
        <EnquiryBody enquiry={enquiry} />
      </ScreenScrollView>
    </Screen>
  );
};
