import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ButtonRow,
  Card,
  IconButton,
  Notice,
  OfflineHint,
  StatusChip,
} from '../../components/common';
import { showErrorToast, showToast } from '../../components/modals';
import { spacing } from '../../constants';
import { useResolveReportMutation } from '../../features/moderation/moderationApi';
import { ROUTES } from '../../navigation/routes';
import { AuditEntryView } from './AuditEntryView';
import { ReportList } from './ReportList';
import { ReportSnapshot } from './ReportSnapshot';

const DecisionButtons = ({ group, onSanction }) => {
  const { t } = useTranslation();
  const [resolveReport, { isLoading }] = useResolveReportMutation();
  const canHide = group.targetType === 'listing' && group.targetExists;
  const sanctions = canHide
    ? ['hide_listing', 'suspend_firm']
    : ['suspend_firm'];

  const handleDismiss = () =>
    resolveReport({ id: group.id, resolution: { action: 'dismiss' } })
      .unwrap()
      .then(() => showToast(t('admin.actions.dismiss')), showErrorToast);

  return (
    <View style={styles.buttons}>
      <OfflineHint />
      <ButtonRow>
        {sanctions.map(action => (
          <Button
            key={action}
            label={t(`admin.reports.${action}`)}
            variant="dangerOutline"
            compact
            requiresNetwork
            disabled={isLoading}
            onPress={() => onSanction(action)}
          />
        ))}
      </ButtonRow>
      <Button
        label={t('admin.reports.dismiss')}
        variant="tint"
        compact
        requiresNetwork
        loading={isLoading}
        onPress={handleDismiss}
      />
    </View>
  );
};

/** The reports on one target, with the evidence and the decision. */
export const ReportCard = ({ group, onSanction }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { snapshot } = group.reports[0];
  const isOpen = group.status === 'open';
  const isUrgent = isOpen && group.isPriority;

  const openTarget = () =>
    group.targetType === 'listing'
      ? navigation.navigate(ROUTES.ListingDetail, { listingId: group.targetId })
      : navigation.navigate(ROUTES.FirmProfile, { firmId: group.targetId });

  return (
    <Card role="group" aria-label={snapshot?.title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.chips}>
          <StatusChip
            label={t('admin.reports.count', { count: group.reportCount })}
            icon={isUrgent ? 'alert' : 'flag-outline'}
            tone={isUrgent ? 'red' : 'amber'}
          />
          <StatusChip label={t(`admin.reports.target.${group.targetType}`)} />
        </View>
        {isOpen && group.targetExists && (
          <IconButton
            icon="open-in-new"
            label={t('admin.reports.viewCurrent')}
            onPress={openTarget}
            style={styles.link}
          />
        )}
      </View>
      {snapshot && (
        <ReportSnapshot snapshot={snapshot} targetType={group.targetType} />
      )}
      {!group.targetExists && (
        <Notice tone="grey" message={t('admin.reports.deleted')} />
      )}
      <ReportList group={group} />
      {isOpen ? (
        <DecisionButtons group={group} onSanction={onSanction} />
      ) : (
        <AuditEntryView entry={group.auditEntry} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  link: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  buttons: { gap: spacing.sm },
});
