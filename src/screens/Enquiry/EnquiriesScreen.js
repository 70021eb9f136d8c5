import { useTranslation } from 'react-i18next';
import {
  Header,
  HeaderTabs,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useGetSentEnquiryPagesInfiniteQuery } from '../../features/enquiries/enquiriesApi';
import {
  useMarkResponsesSeen,
  useUnreadEnquiryCount,
  useUnseenResponseCount,
} from '../../features/enquiries/unreadCounts';
import { ROUTES } from '../../navigation/routes';
import { formatNumber, joinDetails } from '../../utils';
import { EnquiryCard } from './EnquiryCard';
import { ReceivedList } from './ReceivedList';
import { SignInPrompt } from './SignInPrompt';

const appendCount = (label, count) =>
  joinDetails([label, count > 0 && formatNumber(count)]);

const SentList = ({ onBrowse }) => {
  const { t } = useTranslation();
  const query = useGetSentEnquiryPagesInfiniteQuery({});
  useMarkResponsesSeen(query.currentData);

  return (
    <PagedList
      query={query}
      renderItem={({ item }) => <EnquiryCard enquiry={item} />}
      empty={
        <StateView
          icon="message-text-outline"
          title={t('enquiries.emptySent.title')}
          body={t('enquiries.emptySent.body')}
          actionLabel={t('enquiries.emptySent.action')}
          onAction={onBrowse}
        />
      }
    />
  );
};

/** The Enquiries tab. The `tab` param is `received` or `sent`; a user without a firm has only Sent. */
export const EnquiriesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const unreadCount = useUnreadEnquiryCount();
  const unseenResponseCount = useUnseenResponseCount();

  if (!user) {
    return <SignInPrompt title={t('enquiries.title')} />;
  }

  const selectedTab =
    user.firmId && route.params?.tab !== 'sent' ? 'received' : 'sent';
  const tabs = [
    {
      value: 'received',
      label: appendCount(t('enquiries.received'), unreadCount),
    },
    {
      value: 'sent',
      label: appendCount(t('enquiries.sent'), unseenResponseCount),
    },
  ];
  const header = (
    <Header title={t(user.firmId ? 'enquiries.title' : 'enquiries.mine')}>
      {user.firmId && (
        <HeaderTabs
          tabs={tabs}
          value={selectedTab}
          onChange={tab => navigation.setParams({ tab })}
        />
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      {selectedTab === 'received' ? (
        <ReceivedList />
      ) : (
        <SentList onBrowse={() => navigation.navigate(ROUTES.ProductList)} />
      )}
    </Screen>
  );
};
