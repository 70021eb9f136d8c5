import Svg, { Path } from 'react-native-svg';
import { colors, iconSizes } from '../../constants';

/** Three stacked slabs in gold line. Draw it only on teal. */
export const Emblem = ({ size = iconSizes.lg }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    <Path
      d="M12 1.5 22.5 7.5 12 13.5 1.5 7.5ZM1.5 12 12 18 22.5 12M1.5 16.5 12 22.5 22.5 16.5"
      fill="none"
      stroke={colors.gold}
      strokeWidth={1.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
