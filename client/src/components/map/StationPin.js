import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { colors } from '../../theme';
import { PIN_ANCHOR, PIN_HEAD_OFFSET, PIN_HEAD_RADIUS, PIN_SIZE } from '../../theme/mapMetrics';
import { AppText } from '../common/AppText';
import { pinPropType } from './propTypes';

const TIP = { x: PIN_SIZE.width * PIN_ANCHOR.x, y: PIN_SIZE.height * PIN_ANCHOR.y };
const SELECTED_SCALE = 1.2;
const NUMBER_HEIGHT = 20;
// The origin is the pin's tip.
const OUTLINE_PATH = `M0 -1 L-10 -11.5 A${PIN_HEAD_RADIUS} ${PIN_HEAD_RADIUS} 0 1 1 10 -11.5 Z`;

/** A numbered pin, with a check mark when visited and a ring while its narration plays. */
export function StationPin({ pin: { number, isVisited, isPlaying, isSelected } }) {
  const scale = isSelected ? SELECTED_SCALE : 1;
  const numberTop = TIP.y - PIN_HEAD_OFFSET * scale - NUMBER_HEIGHT / 2;
  return (
    <View style={styles.pin}>
      <Svg {...PIN_SIZE}>
        <G transform={`translate(${TIP.x} ${TIP.y}) scale(${scale})`} strokeLinejoin="round">
          <Ellipse cy={1} rx={7} ry={3} fill={colors.text} fillOpacity={0.25} />
          <Path
            d={OUTLINE_PATH}
            fill="none"
            stroke={isPlaying ? colors.accent : colors.text}
            strokeOpacity={isPlaying ? 1 : 0.16}
            strokeWidth={isPlaying ? 10 : 5}
          />
          <Path
            d={OUTLINE_PATH}
            fill={isVisited ? colors.success : colors.primary}
            stroke={colors.surface}
            strokeWidth={2.5}
          />
          {isVisited && (
            <G transform="translate(13.5 -37.5)" stroke={colors.success}>
              <Circle r={7.5} fill={colors.surface} strokeWidth={1.25} />
              <Path
                d="M-3.3 0.2 L-1 2.6 L3.4 -2.4"
                fill="none"
                strokeWidth={2}
                strokeLinecap="round"
              />
            </G>
          )}
        </G>
      </Svg>
      <AppText
        variant={isSelected ? 'bodyStrong' : 'captionStrong'}
        color={colors.onPrimary}
        maxFontSizeMultiplier={1}
        style={[styles.number, { top: numberTop }]}
      >
        {number}
      </AppText>
    </View>
  );
}

StationPin.propTypes = { pin: pinPropType.isRequired };

const styles = StyleSheet.create({
  pin: { ...PIN_SIZE, pointerEvents: 'none' },
  number: { position: 'absolute', width: '100%', lineHeight: NUMBER_HEIGHT, textAlign: 'center' },
});
