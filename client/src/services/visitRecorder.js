import { getVisit } from '../domain/visits';

/** Creates the service that writes the visits store. Each function makes at most one write. */
export function createVisitRecorder({ adapters: { clock }, stores: { visits: visitsStore } }) {
  function updateVisit(siteId, stationId, visitChanges, stateChanges = {}) {
    const state = visitsStore.getState();
    const visit = { ...getVisit(state, siteId, stationId), ...visitChanges };
    const siteVisits = { ...state.visitsBySite[siteId], [stationId]: visit };
    visitsStore.setState({
      ...stateChanges,
      visitsBySite: { ...state.visitsBySite, [siteId]: siteVisits },
    });
  }

  /** Saves the position of a station that is not in the player. */
  function savePosition(tour, station, positionSec) {
    updateVisit(tour.siteId, station.id, { positionSec, audioId: station.audioId });
  }

  /** Saves the position of the narration in the player, and whether to reopen it at launch. */
  function savePlayback({ tour: { siteId }, station, positionSec, status }) {
    updateVisit(
      siteId,
      station.id,
      { positionSec, audioId: station.audioId, lastPlayedAt: clock.getNowMs() },
      { unfinishedNarration: status === 'ended' ? null : { siteId, stationId: station.id } },
    );
  }

  function resetSiteVisits(siteId) {
    const { [siteId]: _siteVisits, ...visitsBySite } = visitsStore.getState().visitsBySite;
    visitsStore.setState({ visitsBySite });
  }

  return {
    savePosition,
    savePlayback,
    markVisited: (siteId, stationId) => updateVisit(siteId, stationId, { visited: true }),
    markUnvisited: (siteId, stationId) => updateVisit(siteId, stationId, { visited: false }),
    startCooldown: (siteId, stationId) =>
      updateVisit(siteId, stationId, { autoTriggeredAt: clock.getNowMs() }),
    clearUnfinishedNarration: () => visitsStore.setState({ unfinishedNarration: null }),
    setUnfinishedTour: (siteId) => visitsStore.setState({ unfinishedTourSiteId: siteId }),
    clearUnfinishedTour: () => visitsStore.setState({ unfinishedTourSiteId: null }),
    resetSiteVisits,
    resetAllVisits: () => visitsStore.setState(visitsStore.getInitialState()),
  };
}
