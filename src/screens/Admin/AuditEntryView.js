import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle, StatusChip, Text } from '../../components/common';
import { colors, spacing } from '../../constants';
import { formatPhoneNumber } from '../../features/auth/phone';
import { formatRelativeTime, joinDetails } from '../../utils';
import { UndoButton } from './UndoButton';

const ACTION_ICONS = {
  approve_firm: { icon: 'check-decagram-outline', tone: 'green' },
  reject_firm: { icon: 'close', tone: 'amber' },
  dismiss: { icon: 'flag-off-outline', tone: 'grey' },
  hide_listing: { icon: 'eye-off-outline', tone: 'red' },
  unhide_listing: { icon: 'eye-outline', tone: 'green' },
  suspend_firm: { icon: 'store-off-outline', tone: 'red' },
  reinstate_firm: { icon: 'store-check-outline', tone: 'green' },
};

/** Who took which action, when and why. `targetName` is omitted where the target is shown nearby. */
export const AuditEntryView = ({ entry, targetName }) => {
  const { t } = useTranslation();

  return (
    <View style={styles.entry}>
      <IconCircle {...ACTION_ICONS[entry.action]} />
      <View style={styles.text}>
        <Text variant="label">{t(`admin.actions.${entry.action}`)}</Text>
        {Boolean(targetName) && <Text numberOfLines={3}>{targetName}</Text>}
        {Boolean(entry.reason) && (
          <Text color={colors.textSecondary}>{entry.reason}</Text>
        )}
        <Text variant="caption" color={colors.textSecondary}>
          {joinDetails([
            // `moderatorName` is a phone number unless the moderator has set a name.
            entry.moderatorName
              ? formatPhoneNumber(entry.moderatorName)
              : t('admin.deletedAccount'),
            formatRelativeTime(entry.createdAt),
          ])}
        </Text>
        <View style={styles.outcome}>
          {Boolean(entry.undoneAt) && (
            <StatusChip
              label={t('admin.undone')}
              icon="undo"
              style={styles.chip}
            />
          )}
          {entry.isUndoable && (
            <View style={styles.chip}>
              <UndoButton entryId={entry.id} action={entry.action} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  outcome: { alignItems: 'flex-start' },
  chip: { marginTop: spacing.xs },
});
