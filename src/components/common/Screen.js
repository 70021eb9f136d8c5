import { createContext, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { Footer } from './Footer';
import { OfflineBanner } from './OfflineBanner';

/** True for a screen above the tab bar, which takes the bottom inset itself. */
export const TabBarContext = createContext(false);

/** Scrolling content with the screen gutter and a gap between its children. */
export const ScreenScrollView = ({ contentContainerStyle, ...props }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.scrollContent, contentContainerStyle]}
    {...props}
  />
);

/**
 * Lays out `header`, content and a fixed `footer` inside the safe area and above the keyboard.
 * `scrollable` wraps the content in a ScreenScrollView; `light` makes the background white.
 * `floatingHeader` is for a header drawn over the content: the offline banner moves to the bottom.
 */
export const Screen = ({
  header,
  footer,
  scrollable = false,
  light = false,
  floatingHeader = false,
  children,
}) => {
  const insets = useSafeAreaInsets();
  // The raised tab would touch a footer's button.
  const tabBarClearance = footer ? spacing.md : 0;
  const bottomInset = useContext(TabBarContext)
    ? tabBarClearance
    : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        light || footer ? styles.light : styles.canvas,
        { paddingBottom: bottomInset },
      ]}
    >
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms use padding. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {header && !floatingHeader && <OfflineBanner />}
        <View style={[styles.fill, !light && styles.canvas]}>
          {scrollable ? (
            <ScreenScrollView>{children}</ScreenScrollView>
          ) : (
            children
          )}
        </View>
        {floatingHeader && <OfflineBanner />}
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { backgroundColor: colors.canvas },
  light: { backgroundColor: colors.card },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.gutter },
});
