import { useTranslation } from 'react-i18next';
import {
  Card,
  Header,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import { useGetAuditEntryPagesInfiniteQuery } from '../../features/moderation/moderationApi';
import { joinDetails } from '../../utils';
import { AuditEntryView } from './AuditEntryView';

export const AuditLogScreen = () => {
  const { t } = useTranslation();
  const query = useGetAuditEntryPagesInfiniteQuery(
    {},
    { refetchOnMountOrArgChange: true },
  );

  const getTargetName = ({ listingTitle, firmName }) =>
    joinDetails([listingTitle, firmName ?? t('admin.deletedAccount')]);

  return (
    <Screen header={<Header title={t('admin.auditLog.title')} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <Card key={item.id}>
            <AuditEntryView entry={item} targetName={getTargetName(item)} />
          </Card>
        )}
        empty={
          <StateView
            icon="history"
            title={t('admin.auditLog.emptyTitle')}
            body={t('admin.auditLog.emptyBody')}
          />
        }
      />
    </Screen>
  );
};
