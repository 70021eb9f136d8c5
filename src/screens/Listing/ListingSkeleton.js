import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components/common';
import { radii, sizes, spacing } from '../../constants';
import { GALLERY_ASPECT_RATIO } from './ListingGallery';

export const ListingSkeleton = () => (
  <SkeletonGroup style={styles.skeleton}>
    <Skeleton height="auto" radius={0} style={styles.gallery} />
    <View style={styles.content}>
      <Skeleton width="80%" height={spacing.xl} />
      <Skeleton width="50%" height={spacing.xl} />
      <Skeleton height={sizes.thumbnail} radius={radii.card} />
      <Skeleton height={3 * sizes.thumbnail} radius={radii.card} />
    </View>
  </SkeletonGroup>
);

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden' },
  gallery: { aspectRatio: GALLERY_ASPECT_RATIO },
  content: { gap: spacing.md, padding: spacing.gutter },
});
