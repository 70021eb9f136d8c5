import Svg, { Path } from 'react-native-svg';
import emblem from '../../assets/emblem.json';
import { colors, iconSizes } from '../../constants';

/** Three stacked slabs in gold line. Draw it only on teal. */
export const Emblem = ({ size = iconSizes.lg }) => (
  <Svg
    width={size}
    height={size}
    viewBox={`0 0 ${emblem.size} ${emblem.size}`}
    aria-hidden
  >
    <Path
      d={emblem.path}
      fill="none"
      stroke={colors.gold}
      strokeWidth={emblem.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
