import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/common';
import { radii, sizes, spacing } from '../../constants';

const FIELD_HEIGHTS = [
  3 * sizes.control,
  sizes.control,
  sizes.control,
  sizes.control,
];

export const EditorSkeleton = () => (
  <SkeletonGroup style={styles.fields}>
    {FIELD_HEIGHTS.map((height, index) => (
      <View key={index} style={styles.field}>
        <Skeleton width="35%" />
        <Skeleton height={height} radius={radii.field} />
      </View>
    ))}
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  field: { gap: spacing.sm },
});
