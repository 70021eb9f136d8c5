import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../constants';
import { BackButton } from './BackButton';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Text } from './Text';

/**
 * The teal top bar; `light` makes it white. Stack screens get a back button.
 * `center` replaces the title, `actions` follow it, and `children` (such as
 * HeaderTabs) sit on the lower edge.
 */
export const Header = ({
  title,
  center,
  actions,
  light = false,
  showBack,
  onBack,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const hasBackButton = showBack ?? navigation.getState().type === 'stack';

  return (
    <View
      style={[light ? styles.light : styles.teal, { paddingTop: insets.top }]}
    >
      <FocusedStatusBar barStyle={light ? 'dark-content' : 'light-content'} />
      <View
        style={[
          styles.bar,
          !hasBackButton && styles.startGutter,
          !actions && styles.endGutter,
        ]}
      >
        {hasBackButton && (
          <BackButton variant={light ? 'plain' : 'header'} onPress={onBack} />
        )}
        <View style={styles.center}>
          {center}
          {Boolean(title) && (
            <Text
              variant="heading"
              role="heading"
              color={light ? colors.text : colors.textOnPrimary}
              numberOfLines={2}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  teal: { backgroundColor: colors.primary },
  light: { backgroundColor: colors.card },
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  startGutter: { paddingLeft: spacing.gutter },
  endGutter: { paddingRight: spacing.gutter },
  center: { flex: 1, paddingVertical: spacing.xs },
});
