import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { usePlaybackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { sizes } from '../../theme';
import { Button } from '../common/Button';
import { tourPropType } from '../common/propTypes';

/** Starts Play all at the first unvisited station, or at the first one if all are visited. */
export function PlayAllButton({ tour }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const visitedStations = useVisitedStations(tour);
  const isPlayingAll = usePlaybackStore(
    (state) =>
      state.mode === 'all' && state.status !== 'ended' && state.tour.siteId === tour.siteId,
  );

  function startPlayAll() {
    const unvisitedStation = tour.stations.find((station) => !visitedStations.includes(station));
    playback.playAllFrom(tour, unvisitedStation ?? tour.stations[0]);
  }

  return (
    <Button
      variant={isPlayingAll ? 'primary' : 'secondary'}
      icon={isPlayingAll ? 'stop' : 'play'}
      label={t(isPlayingAll ? 'stationList.stopPlayAll' : 'stationList.playAll')}
      style={styles.button}
      onPress={isPlayingAll ? playback.stopPlayback : startPlayAll}
    />
  );
}

PlayAllButton.propTypes = { tour: tourPropType.isRequired };

const styles = StyleSheet.create({ button: { minHeight: sizes.touchTarget, flexShrink: 1 } });
