import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card } from './Card';
import { Text } from './Text';

/** A card of `{label, value}` rows. Rows without a value are omitted, and so is an empty table. */
export const DetailTable = ({ title, rows, style }) => {
  const visibleRows = rows.filter(row => row.value);
  if (visibleRows.length === 0) {
    return null;
  }

  return (
    <Card style={[styles.card, style]}>
      {Boolean(title) && (
        <Text variant="label" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {visibleRows.map(({ label, value }, index) => (
        <View
          key={index}
          accessible
          style={[
            styles.row,
            (index > 0 || Boolean(title)) && styles.dividedRow,
          ]}
        >
          <Text color={colors.textSecondary} style={styles.label}>
            {label}
          </Text>
          <Text weight="semibold" align="right" selectable style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  title: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
