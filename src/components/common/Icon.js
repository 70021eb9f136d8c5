import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors, iconSizes } from '../../constants';

/** A decorative Material Design icon. `size` is a key of `iconSizes`. */
export const Icon = ({ name, size = 'lg', color = colors.primary, style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={iconSizes[size]}
    color={color}
    style={style}
  />
);
