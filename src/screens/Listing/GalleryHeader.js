import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { BackButton, FocusedStatusBar, Text } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';

/** Keeps the white status bar legible over pale stone. */
const StatusBarScrim = ({ height }) => {
  const gradientId = useId();

  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height} aria-hidden>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primaryDark} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.primaryDark} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
};

/** Floats over the gallery, and becomes a teal bar with `title` when `isSolid`. `children` are floating IconButtons. */
export const GalleryHeader = ({ title, isSolid, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.header,
        isSolid && styles.solid,
        { paddingTop: insets.top },
      ]}
    >
      <FocusedStatusBar barStyle="light-content" />
      {!isSolid && <StatusBarScrim height={2 * insets.top} />}
      <View style={styles.bar}>
        <BackButton variant="floating" />
        <View style={styles.title}>
          {isSolid && (
            <Text
              variant="subheading"
              color={colors.textOnPrimary}
              numberOfLines={1}
            >
              {title}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  solid: { backgroundColor: colors.primary, pointerEvents: 'auto' },
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, paddingHorizontal: spacing.sm, pointerEvents: 'none' },
});
