import { useCallback, useSyncExternalStore } from 'react';

import { isPlaybackActive, isStationInPlayer } from '../domain/playback';
import { findCueIndex } from '../domain/transcript';
import { getSavedPositionSec } from '../domain/visits';
import { useServices } from './useServices';
import { usePlaybackStore } from './useStores';

function readPositionSec(stores, tour, station) {
  const playbackState = stores.playback.getState();
  return isStationInPlayer(playbackState, station)
    ? playbackState.positionSec
    : getSavedPositionSec(stores.visits.getState(), tour, station);
}

/** Returns the playback `status` of `station`, which is 'idle' unless it is in the player. */
export function useStationStatus(station) {
  const status = usePlaybackStore((state) =>
    isStationInPlayer(state, station) ? state.status : 'idle',
  );
  return { status, isActive: isPlaybackActive({ status }) };
}

/**
 * Returns `selectValue(positionSec)` for the player's position when it holds `station`, else for
 * the saved position. Re-renders only when that value changes.
 */
export function useStationPosition(tour, station, selectValue) {
  const { stores } = useServices();
  const subscribe = useCallback(
    (listener) => {
      const unsubscribers = [
        stores.playback.subscribe(listener),
        stores.visits.subscribe(listener),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => selectValue(readPositionSec(stores, tour, station)));
}

/** Returns the index of the cue at the position of `station`. */
export function useCueIndex(tour, station) {
  return useStationPosition(tour, station, (positionSec) =>
    findCueIndex(station.transcript, positionSec),
  );
}

/** Returns `seekBy(offsetSec)` for `station`. A playback tick causes no re-render. */
export function useRelativeSeek(tour, station) {
  const { playback, stores } = useServices();
  return (offsetSec) =>
    playback.seekStation(tour, station, readPositionSec(stores, tour, station) + offsetSec);
}
