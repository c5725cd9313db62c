import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, spacing } from '../../theme';

/** Darkens a picture behind a light status bar, for a contrast of 3:1 even over white. */
export function StatusBarScrim() {
  const gradientId = useId();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={insets.top + spacing.xl}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.text} stopOpacity={0.56} />
            <Stop offset={0.45} stopColor={colors.text} stopOpacity={0.48} />
            <Stop offset={0.8} stopColor={colors.text} stopOpacity={0.12} />
            <Stop offset={1} stopColor={colors.text} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
