import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';

/** Lays out a short list in equal columns. Long lists use PagedList. */
export const Grid = ({ columnCount = 2, children }) => (
  <View style={styles.grid}>
    {Children.toArray(children).map(child => (
      <View
        key={child.key}
        style={[
          styles.cell,
          { width: `${Math.floor(10000 / columnCount) / 100}%` },
        ]}
      >
        {child}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    margin: -spacing.gridGap / 2,
  },
  cell: { padding: spacing.gridGap / 2 },
});
