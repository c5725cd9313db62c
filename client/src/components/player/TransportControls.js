import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { tourStationPropTypes } from '../common/propTypes';
import { PlaybackRateButton } from './PlaybackRateButton';
import { PlayPauseButton } from './PlayPauseButton';
import { SkipButton } from './SkipButton';

/** The row of playback rate, skip and play buttons. `children` fills its trailing end. */
export function TransportControls({ tour, station, playButtonSize, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <PlaybackRateButton />
      </View>
      <SkipButton tour={tour} station={station} direction="back" />
      <PlayPauseButton tour={tour} station={station} size={playButtonSize} />
      <SkipButton tour={tour} station={station} direction="forward" />
      <View style={[styles.side, styles.trailingSide]}>{children}</View>
    </View>
  );
}

TransportControls.propTypes = {
  ...tourStationPropTypes,
  playButtonSize: PropTypes.number.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // Equal sides keep the play button centred.
  side: { minWidth: 52, flexDirection: 'row' },
  trailingSide: { justifyContent: 'flex-end' },
});
