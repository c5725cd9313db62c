import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../theme';
import { HEADING_CONE_SIZE } from '../../theme/mapMetrics';

/** The direction that the phone faces, drawn pointing north from the centre of its box. */
export function HeadingCone() {
  return (
    <Svg {...HEADING_CONE_SIZE} viewBox="-50 -50 100 100">
      <Defs>
        <RadialGradient id="heading-cone" cx={0} cy={0} r={50} gradientUnits="userSpaceOnUse">
          <Stop offset={0.2} stopColor={colors.location} stopOpacity={0.8} />
          <Stop offset={1} stopColor={colors.location} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d="M-6 0 L-28 -41.4 A50 50 0 0 1 28 -41.4 L6 0 Z" fill="url(#heading-cone)" />
    </Svg>
  );
}
