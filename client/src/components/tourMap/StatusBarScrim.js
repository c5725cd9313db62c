import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, sizes } from '../../theme';

/** A gradient that keeps the status bar legible over the map. */
export function StatusBarScrim() {
  const height = useSafeAreaInsets().top + sizes.touchTarget;
  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="status-bar-scrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.surface} stopOpacity={0.8} />
            <Stop offset={1} stopColor={colors.surface} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#status-bar-scrim)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
