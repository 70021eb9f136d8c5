import { Image, ScrollView, StyleSheet, View } from 'react-native';
import {
  Icon,
  RemoteImage,
  Skeleton,
  SkeletonGroup,
  Touchable,
} from '../../components/common';
import { colors, radii, sizes, spacing } from '../../constants';

const SKELETON_TILE_COUNT = 5;
const RING_WIDTH = 2;

/** One square choice. It shows the bundled image `source`, or `url`. */
export const Tile = ({ source, url, selected, badgeIcon, ...props }) => (
  <Touchable
    role="radio"
    aria-checked={selected}
    style={[styles.ring, selected && styles.selectedRing]}
    {...props}
  >
    {source ? (
      <Image source={source} style={styles.image} />
    ) : (
      <RemoteImage url={url} style={styles.image} />
    )}
    {badgeIcon && (
      <View style={styles.badge}>
        <Icon name={badgeIcon} size="xs" color={colors.primary} />
      </View>
    )}
  </Touchable>
);

/** A row of tiles that scrolls to the edges of a screen with a gutter. */
export const TileStrip = ({ label, isLoading = false, children }) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.content}
  >
    {children}
    {isLoading && (
      <SkeletonGroup style={styles.skeletons}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={styles.ring}>
            <Skeleton width={sizes.thumbnail} height={sizes.thumbnail} />
          </View>
        ))}
      </SkeletonGroup>
    )}
  </ScrollView>
);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xxs, paddingHorizontal: spacing.md },
  skeletons: { flexDirection: 'row', gap: spacing.xxs },
  ring: {
    padding: spacing.xxs,
    borderWidth: RING_WIDTH,
    borderColor: colors.transparent,
    borderRadius: radii.tile,
  },
  selectedRing: { borderColor: colors.primary },
  image: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
});
