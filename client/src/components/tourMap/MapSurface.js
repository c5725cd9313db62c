import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { positionLabels } from '../../domain/labelPlacement';
import { isPlaybackActive, isStationInPlayer } from '../../domain/playback';
import { splitRoute } from '../../domain/routeProgress';
import { listStationCoordinates } from '../../domain/stations';
import { getOnSiteFix } from '../../domain/tourGuidance';
import { useIsBaseMapAvailable } from '../../hooks/useIsBaseMapAvailable';
import { useReachedStationIndex } from '../../hooks/useReachedStationIndex';
import { useServices } from '../../hooks/useServices';
import { usePlaybackStore, useSettingsStore, useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { stationPropType, tourPropType } from '../common/propTypes';
import { PlanMap } from '../map/PlanMap';

function usePins(tour, selectedStation) {
  const { t } = useTranslation();
  const visitedStations = useVisitedStations(tour);
  const playingStation = usePlaybackStore((state) =>
    tour.stations.find((station) => isPlaybackActive(state) && isStationInPlayer(state, station)),
  );
  return useMemo(
    () =>
      tour.stations.map((station) => {
        const { id, lat, lng, order: number, title } = station;
        const isVisited = visitedStations.includes(station);
        const labelKey = isVisited ? 'tourMap.pin.visited' : 'tourMap.pin.unvisited';
        return {
          id,
          lat,
          lng,
          number,
          accessibilityLabel: t(labelKey, { number, title }),
          isVisited,
          isPlaying: station === playingStation,
          isSelected: station === selectedStation,
        };
      }),
    [t, tour, visitedStations, playingStation, selectedStation],
  );
}

/** Computes what the map shows, and draws it on BaseMap or PlanMap. Other props go to that surface. */
export function MapSurface({ tour, selectedStation, camera, ...surfaceProps }) {
  const { BaseMap } = useServices();
  const isBaseMapAvailable = useIsBaseMapAvailable();
  const hasConsent = useSettingsStore((state) => state.baseMapConsent === true);
  const locationFix = useTourStore((state) => getOnSiteFix(tour.bounds, state.latestFix));
  const pins = usePins(tour, selectedStation);
  const reachedIndex = useReachedStationIndex(tour);
  const route = useMemo(() => splitRoute(tour, reachedIndex), [tour, reachedIndex]);
  const labels = useMemo(() => positionLabels(tour), [tour]);
  const leaderLine = useMemo(
    () => (selectedStation ? listStationCoordinates(tour, selectedStation) : []),
    [tour, selectedStation],
  );
  const { attachSurface, updateCamera, releaseCamera } = camera;

  const Surface = isBaseMapAvailable && hasConsent ? BaseMap : PlanMap;
  return (
    <Surface
      ref={attachSurface}
      tour={tour}
      pins={pins}
      labels={labels}
      route={route}
      leaderLine={leaderLine}
      locationFix={locationFix}
      onMapReady={updateCamera}
      onGestureStart={releaseCamera}
      {...surfaceProps}
    />
  );
}

MapSurface.propTypes = {
  tour: tourPropType.isRequired,
  selectedStation: stationPropType,
  camera: PropTypes.object.isRequired,
};
