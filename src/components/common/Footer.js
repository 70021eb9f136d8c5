import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';

/** The fixed action area of a screen or sheet. Children are stacked. */
export const Footer = ({ children }) => (
  <View style={styles.footer}>{children}</View>
);

/** Places buttons side by side at equal widths. */
export const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cell: { flex: 1 },
});
