import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';

/** Places short fields side by side at equal widths. */
export const FieldRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map(child => (
      <View key={child.key} style={styles.cell}>
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
