import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, PagedList, Screen, StateView } from '../../components/common';
import { showToast } from '../../components/modals';
import {
  useGetVerificationPagesInfiniteQuery,
  useRejectFirmMutation,
} from '../../features/moderation/moderationApi';
import { QueueSkeleton } from './QueueSkeleton';
import { ReasonSheet } from './ReasonSheet';
import { VerificationCard } from './VerificationCard';

export const VerificationsScreen = () => {
  const { t } = useTranslation();
  const query = useGetVerificationPagesInfiniteQuery(
    {},
    { refetchOnMountOrArgChange: true },
  );
  const [rejectFirm] = useRejectFirmMutation();
  const [firmToReject, setFirmToReject] = useState(null);

  const submitRejection = async reason => {
    await rejectFirm({
      firmId: firmToReject.id,
      rejection: { reason },
    }).unwrap();
    showToast(t('admin.actions.reject_firm'));
  };

  return (
    <Screen header={<Header title={t('admin.verifications.title')} />}>
      <PagedList
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={({ item }) => (
          <VerificationCard
            key={item.id}
            firm={item}
            onReject={() => setFirmToReject(item)}
          />
        )}
        empty={
          <StateView
            icon="check-decagram-outline"
            tone="green"
            title={t('admin.verifications.emptyTitle')}
            body={t('admin.verifications.emptyBody')}
            actionLabel={t('admin.refresh')}
            onAction={query.refetch}
          />
        }
      />
      {firmToReject && (
        <ReasonSheet
          action="reject_firm"
          targetName={firmToReject.name}
          onSubmit={submitRejection}
          onClose={() => setFirmToReject(null)}
        />
      )}
    </Screen>
  );
};
