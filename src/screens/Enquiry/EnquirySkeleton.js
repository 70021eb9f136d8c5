import { StyleSheet } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/common';
import { radii, sizes, spacing } from '../../constants';

/** The shape shared by the enquiry form and detail: the subject, the message and further fields. */
export const EnquirySkeleton = () => (
  <SkeletonGroup style={styles.skeleton}>
    <Skeleton height={1.5 * sizes.control} radius={radii.card} />
    <Skeleton height={3 * sizes.control} radius={radii.card} />
    <Skeleton height={2 * sizes.control} radius={radii.card} />
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, padding: spacing.gutter },
});
