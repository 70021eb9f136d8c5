import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Text } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { formatRelativeTime } from '../../utils';
import { ReportSnapshot } from './ReportSnapshot';

const COLLAPSED_REPORT_COUNT = 4;

/** Each reporter's reason and note. A later report brings its own snapshot if the target changed. */
export const ReportList = ({ group }) => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const reports = isExpanded
    ? group.reports
    : group.reports.slice(0, COLLAPSED_REPORT_COUNT);

  return (
    <View style={styles.list}>
      {reports.map((report, index) => (
        <View key={report.id} style={styles.report}>
          {index > 0 && report.snapshot && (
            <View style={styles.version}>
              <Notice
                tone="blue"
                icon="pencil-outline"
                message={t('admin.reports.edited')}
              />
              <ReportSnapshot
                snapshot={report.snapshot}
                targetType={group.targetType}
              />
            </View>
          )}
          <View style={styles.heading}>
            <Text variant="label">
              {t(`enums.reportReason.${report.reason}`)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {formatRelativeTime(report.createdAt)}
            </Text>
          </View>
          {Boolean(report.note) && <Text selectable>{report.note}</Text>}
        </View>
      ))}
      {reports.length < group.reports.length && (
        <Button
          label={t('common.seeAll')}
          variant="text"
          compact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.canvas,
  },
  report: { gap: spacing.xxs },
  version: { gap: spacing.sm, marginBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
