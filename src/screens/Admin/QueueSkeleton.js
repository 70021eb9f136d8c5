import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../components/common';
import { radii, sizes, spacing } from '../../constants';

const CardSkeleton = () => (
  <Card style={styles.stack}>
    <View style={styles.row}>
      <Skeleton width={sizes.avatar} height={sizes.avatar} />
      <View style={styles.lines}>
        <Skeleton width="70%" />
        <Skeleton width="45%" />
      </View>
    </View>
    <Skeleton height={sizes.thumbnail} radius={radii.tile} />
    <Skeleton width="80%" />
    <Skeleton height={sizes.touchTarget} radius={radii.button} />
  </Card>
);

export const QueueSkeleton = () => (
  <SkeletonGroup style={styles.stack}>
    <CardSkeleton />
    <CardSkeleton />
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
