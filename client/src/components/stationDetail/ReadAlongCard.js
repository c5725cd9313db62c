import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCueIndex } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { tourStationPropTypes } from '../common/propTypes';

const FOLLOWING_CUE_COUNT = 4;
const PLAIN_TEXT_LINE_COUNT = 3;

/** The current cue, then as much of the following ones as fits in `lineCount` lines. */
function CurrentCue({ tour, station, lineCount }) {
  const cueIndex = useCueIndex(tour, station);
  const [currentText, ...followingTexts] = station.transcript
    .slice(cueIndex, cueIndex + 1 + FOLLOWING_CUE_COUNT)
    .map((cue) => cue.text);
  return (
    <AppText
      lang={tour.lang}
      color={colors.textSecondary}
      numberOfLines={lineCount}
      style={styles.cues}
    >
      <AppText testID="current-cue" variant="bodyStrong" lang={tour.lang} color={colors.primary}>
        {currentText}
      </AppText>{' '}
      {followingTexts.join(' ')}
    </AppText>
  );
}

CurrentCue.propTypes = { ...tourStationPropTypes, lineCount: PropTypes.number };

/** Lays CurrentCue over an invisible row of every cue, so the height is always the longest's. */
function CueViewport({ tour, station }) {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [lineHeight, setLineHeight] = useState(0);
  const lineCount = lineHeight > 0 ? Math.round(viewportHeight / lineHeight) : undefined;
  return (
    <View
      style={styles.viewport}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View aria-hidden style={styles.hiddenRow}>
        {station.transcript.map(({ text }, index) => (
          <AppText key={index} variant="bodyStrong" lang={tour.lang} style={styles.hiddenCue}>
            {text}
          </AppText>
        ))}
        {/* Measures one line at the system's font scale. */}
        <AppText
          style={styles.cues}
          onLayout={({ nativeEvent }) => setLineHeight(nativeEvent.layout.height)}
        >
          …
        </AppText>
      </View>
      <CurrentCue tour={tour} station={station} lineCount={lineCount} />
    </View>
  );
}

CueViewport.propTypes = tourStationPropTypes;

/** Highlights the sentence being spoken. Without cues it shows the start of the narration. */
export function ReadAlongCard({ tour, station, onPress }) {
  const { t } = useTranslation();
  return (
    // A constant label keeps a screen reader from speaking over each sentence.
    <AppPressable
      aria-label={t('transcript.readAlong')}
      accessibilityHint={t('transcript.readAlongHint')}
      style={styles.card}
      onPress={onPress}
    >
      {station.transcript.length > 0 ? (
        <CueViewport tour={tour} station={station} />
      ) : (
        <AppText
          lang={tour.lang}
          color={colors.textSecondary}
          numberOfLines={PLAIN_TEXT_LINE_COUNT}
        >
          {station.narration}
        </AppText>
      )}
    </AppPressable>
  );
}

ReadAlongCard.propTypes = { ...tourStationPropTypes, onPress: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
  viewport: { overflow: 'hidden' },
  hiddenRow: { flexDirection: 'row', opacity: 0 },
  hiddenCue: { width: '100%', flexShrink: 0 },
  cues: { position: 'absolute', top: 0, left: 0, right: 0 },
});
