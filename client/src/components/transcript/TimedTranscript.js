import PropTypes from 'prop-types';
import { useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useFollowScroll } from '../../hooks/useFollowScroll';
import { useServices } from '../../hooks/useServices';
import { useCueIndex } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { radii, shadows, sizes, spacing } from '../../theme';
import { FontScaleLimit } from '../common/AppText';
import { Button } from '../common/Button';
import { tourStationPropTypes } from '../common/propTypes';
import { CueRow } from './CueRow';

/** The cues of a narration between `header` and `footer`. It follows playback until scrolled. */
export function TimedTranscript({ tour, station, header, footer }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const cueIndex = useCueIndex(tour, station);
  const { isFollowing, resumeFollowing, handleItemLayout, scrollViewProps } =
    useFollowScroll(cueIndex);

  const seekToCue = useCallback(
    (cue) => {
      playback.seekStation(tour, station, cue.startSec);
      resumeFollowing();
    },
    [playback, tour, station, resumeFollowing],
  );

  return (
    <View style={styles.container}>
      <ScrollView testID="transcript" {...scrollViewProps}>
        {header}
        {station.transcript.map((cue, index) => (
          <CueRow
            key={index}
            cue={cue}
            index={index}
            lang={tour.lang}
            isCurrent={index === cueIndex}
            onSelect={seekToCue}
            onLayout={handleItemLayout}
          />
        ))}
        {footer}
      </ScrollView>
      {!isFollowing && (
        <FontScaleLimit>
          <Button
            icon="swap-vertical"
            label={t('transcript.resumeFollowing')}
            style={styles.resumeButton}
            onPress={resumeFollowing}
          />
        </FontScaleLimit>
      )}
    </View>
  );
}

TimedTranscript.propTypes = {
  ...tourStationPropTypes,
  header: PropTypes.node.isRequired,
  footer: PropTypes.node.isRequired,
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  resumeButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});
