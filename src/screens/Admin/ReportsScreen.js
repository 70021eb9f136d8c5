import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Header,
  HeaderTabs,
  ListRow,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import {
  useGetReportPagesInfiniteQuery,
  useResolveReportMutation,
} from '../../features/moderation/moderationApi';
import { QueueSkeleton } from './QueueSkeleton';
import { ReasonSheet } from './ReasonSheet';
import { ReportCard } from './ReportCard';
import { UndoButton } from './UndoButton';

const STATUSES = ['open', 'actioned', 'dismissed'];

const getTargetName = ({ group, action }) => {
  const { title, firmName } = group.reports[0].snapshot;
  return action === 'suspend_firm' ? firmName : title;
};

export const ReportsScreen = () => {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  const query = useGetReportPagesInfiniteQuery(
    { status },
    { refetchOnMountOrArgChange: true },
  );
  const [resolveReport, { data: lastSanction, reset: clearLastSanction }] =
    useResolveReportMutation();
  const [pendingSanction, setPendingSanction] = useState(null);

  const submitSanction = reason =>
    resolveReport({
      id: pendingSanction.group.id,
      resolution: { action: pendingSanction.action, reason },
    }).unwrap();

  const handleTabChange = newStatus => {
    clearLastSanction();
    setStatus(newStatus);
  };

  const undoBar = lastSanction && (
    <ListRow
      icon="check"
      title={t(`admin.actions.${lastSanction.actionTaken}`)}
      trailing={
        <UndoButton
          entryId={lastSanction.auditEntryId}
          action={lastSanction.actionTaken}
          onUndone={clearLastSanction}
        />
      }
      aria-live="polite"
      style={styles.undoBar}
    />
  );

  return (
    <Screen
      header={
        <Header title={t('admin.reports.title')}>
          <HeaderTabs
            tabs={STATUSES.map(value => ({
              value,
              label: t(`admin.reports.status.${value}`),
            }))}
            value={status}
            onChange={handleTabChange}
          />
        </Header>
      }
      footer={undoBar}
    >
      <PagedList
        key={status}
        query={query}
        skeleton={<QueueSkeleton />}
        renderItem={({ item }) => (
          <ReportCard
            key={item.id}
            group={item}
            onSanction={action => setPendingSanction({ group: item, action })}
          />
        )}
        empty={
          <StateView
            icon="shield-check-outline"
            tone="green"
            title={t(`admin.reports.empty.${status}`)}
            body={t(
              status === 'open'
                ? 'admin.reports.emptyOpenBody'
                : 'admin.reports.emptyResolvedBody',
            )}
            actionLabel={t('admin.refresh')}
            onAction={query.refetch}
          />
        }
      />
      {pendingSanction && (
        <ReasonSheet
          action={pendingSanction.action}
          targetName={getTargetName(pendingSanction)}
          onSubmit={submitSanction}
          onClose={() => setPendingSanction(null)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  undoBar: { padding: 0 },
});
