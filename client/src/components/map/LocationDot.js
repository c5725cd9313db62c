import Svg, { Circle } from 'react-native-svg';

import { colors } from '../../theme';
import { LOCATION_DOT_SIZE } from '../../theme/mapMetrics';

/** The visitor's position. */
export function LocationDot() {
  return (
    <Svg {...LOCATION_DOT_SIZE} viewBox="-14 -14 28 28">
      <Circle r={12.5} fill={colors.text} fillOpacity={0.16} />
      <Circle r={9.5} fill={colors.location} stroke={colors.surface} strokeWidth={3} />
    </Svg>
  );
}
