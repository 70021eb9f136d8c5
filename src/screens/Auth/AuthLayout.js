import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Emblem, Header, Screen, Text } from '../../components/common';
import { FormScrollView } from '../../components/forms';
import { colors, iconSizes, radii, spacing } from '../../constants';

const EMBLEM_CIRCLE_SIZE = 80;
// In a shorter window, the emblem would push the button under the keyboard.
const MIN_HEIGHT_FOR_EMBLEM = 700;

/** The white page of both sign-in steps. */
export const AuthLayout = ({ title, subtitle, children }) => {
  const { height } = useWindowDimensions();

  return (
    <Screen light header={<Header light />}>
      <FormScrollView>
        <View style={styles.heading}>
          {height >= MIN_HEIGHT_FOR_EMBLEM && (
            <View style={styles.emblem}>
              <Emblem size={iconSizes.xxl} />
            </View>
          )}
          <Text variant="display" role="heading" align="center">
            {title}
          </Text>
          {subtitle}
        </View>
        {children}
      </FormScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  emblem: {
    width: EMBLEM_CIRCLE_SIZE,
    height: EMBLEM_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
