import { StyleSheet, View } from 'react-native';
import { radii, sizes, tones } from '../../constants';
import { Icon } from './Icon';

const LARGE_SIZE = 72;

export const IconCircle = ({ icon, tone = 'teal', large = false }) => (
  <View
    style={[
      styles.circle,
      large && styles.large,
      { backgroundColor: tones[tone].fill },
    ]}
  >
    <Icon name={icon} size={large ? 'xl' : 'md'} color={tones[tone].text} />
  </View>
);

const styles = StyleSheet.create({
  circle: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  large: { width: LARGE_SIZE, height: LARGE_SIZE },
});
