import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton, FocusedStatusBar, Text } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';

/** Floats over the gallery, and becomes a teal bar with `title` when `isSolid`. `children` are floating IconButtons. */
export const GalleryHeader = ({ title, isSolid, children }) => {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, isSolid && styles.solid]}>
      <FocusedStatusBar barStyle="light-content" />
      <View
        style={[!isSolid && styles.statusBarScrim, { height: insets.top }]}
      />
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
  statusBarScrim: { backgroundColor: colors.statusBarScrim },
  bar: {
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, paddingHorizontal: spacing.sm, pointerEvents: 'none' },
});
