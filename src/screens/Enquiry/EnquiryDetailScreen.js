import { useTranslation } from 'react-i18next';
import {
  getQueryState,
  Header,
  QueryView,
  Screen,
  usePullToRefresh,
} from '../../components/common';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useGetEnquiryQuery } from '../../store';
import { EnquirySkeleton } from './EnquirySkeleton';
import { ReceivedEnquiry } from './ReceivedEnquiry';
import { SentEnquiry } from './SentEnquiry';
import { SignInPrompt } from './SignInPrompt';

export const EnquiryDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const query = useGetEnquiryQuery(
    { id: route.params.enquiryId },
    { skip: !user },
  );
  const refreshControl = usePullToRefresh(query.refetch);
  const title = t('enquiries.detailTitle');

  if (!user) {
    return <SignInPrompt title={title} />;
  }
  if (getQueryState(query) !== 'loaded') {
    return (
      <Screen header={<Header title={title} />}>
        <QueryView query={query} skeleton={<EnquirySkeleton />} />
      </Screen>
    );
  }
  const enquiry = query.currentData;
  const EnquiryView =
    enquiry.buyerId === user.id ? SentEnquiry : ReceivedEnquiry;
  return <EnquiryView enquiry={enquiry} refreshControl={refreshControl} />;
};
