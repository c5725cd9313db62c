import PropTypes from 'prop-types';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { spacing } from '../../theme';

const GRADIENT_STOPS = [
  { offset: 0, opacity: 0.56 },
  { offset: 0.45, opacity: 0.48 },
  { offset: 0.8, opacity: 0.12 },
  { offset: 1, opacity: 0 },
];

/** A gradient of `color` that keeps the status bar legible over an image or the map. */
export function StatusBarScrim({ color }) {
  const gradientId = useId();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={insets.top + spacing.xl}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            {GRADIENT_STOPS.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

StatusBarScrim.propTypes = { color: PropTypes.string.isRequired };

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
