import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DetailRow = ({ label, value, onPress, style }) => {
  const content = (
    <>
      <Text color={colors.textSecondary} style={styles.label}>
        {label}
      </Text>
      <Text
        weight="semibold"
        align="right"
        selectable={!onPress}
        style={styles.value}
      >
        {value}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable
      label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.row, styles.link, style]}
    >
      {content}
      <Icon name="chevron-right" size="md" />
    </Touchable>
  ) : (
    <View accessible style={[styles.row, style]}>
      {content}
    </View>
  );
};

/** A card of `{label, value, onPress?}` rows. Rows without a value are omitted, and so is an empty table. */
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
      {visibleRows.map((row, index) => (
        <DetailRow
          key={index}
          {...row}
          style={(index > 0 || Boolean(title)) && styles.dividedRow}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  title: { paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: spacing.sm },
  link: { alignItems: 'center', gap: spacing.sm },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
});
