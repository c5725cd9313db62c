import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SKIP_INTERVAL_SEC } from '../../domain/playback';
import { useRelativeSeek } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, sizes } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { tourStationPropTypes } from '../common/propTypes';

// Ionicons has no skip icon with room for a number.
const DIRECTIONS = {
  back: {
    offsetSec: -SKIP_INTERVAL_SEC,
    labelKey: 'station.skipBack',
    arrowPath: 'M10 24A14 14 0 1 0 24 10H19M23 5.5L18.5 10L23 14.5',
  },
  forward: {
    offsetSec: SKIP_INTERVAL_SEC,
    labelKey: 'station.skipForward',
    arrowPath: 'M38 24A14 14 0 1 1 24 10H29M25 5.5L29.5 10L25 14.5',
  },
};

export function SkipButton({ tour, station, direction }) {
  const { t } = useTranslation();
  const seekBy = useRelativeSeek(tour, station);
  const { offsetSec, labelKey, arrowPath } = DIRECTIONS[direction];
  return (
    <AppPressable
      aria-label={t(labelKey, { count: SKIP_INTERVAL_SEC })}
      style={styles.button}
      onPress={() => seekBy(offsetSec)}
    >
      <Svg aria-hidden width={sizes.touchTarget} height={sizes.touchTarget} style={styles.arrow}>
        <Path
          d={arrowPath}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="label" maxFontSizeMultiplier={1}>
        {SKIP_INTERVAL_SEC}
      </AppText>
    </AppPressable>
  );
}

SkipButton.propTypes = {
  ...tourStationPropTypes,
  direction: PropTypes.oneOf(Object.keys(DIRECTIONS)).isRequired,
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  arrow: { position: 'absolute' },
});
