import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants';
import { getInitials } from '../../utils';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

/** Shows the logo at `url`, else the initials of `name`, else a person icon. */
export const Avatar = ({ name, url, size = sizes.avatar }) => {
  const frameStyle = [styles.circle, { width: size, height: size }];
  const initials = getInitials(name ?? '');
  if (url) {
    return (
      <RemoteImage
        url={url}
        fallbackIcon="storefront-outline"
        style={frameStyle}
      />
    );
  }

  return (
    <View aria-hidden style={frameStyle}>
      {initials ? (
        <Text
          variant={size > sizes.control ? 'heading' : 'label'}
          weight="bold"
          color={colors.primary}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="account-outline" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
});
