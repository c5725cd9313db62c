import { useStore } from 'zustand';

import { isNarrationUnfinished } from '../../../client/src/domain/playback';
import { ChoiceField } from './fields';
import { usePreview } from './usePreview';

const SPEED_OPTIONS = [1, 2, 4, 8, 16].map((value) => ({ value, label: `${value}×` }));

const GPS_NOISE_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 10, label: '10 m' },
  { value: 20, label: '20 m' },
  { value: 45, label: '45 m (too weak)' },
];

function describeWalk({ isRunning, isAtStation, station }) {
  if (station === null) {
    return isRunning
      ? 'Walking to the exit.'
      : 'The walk waits at each station until its story ends.';
  }
  const stationName = `${station.order}. ${station.title}`;
  if (isAtStation) return `At ${stationName}`;
  return isRunning ? `Walking to ${stationName}` : `Paused before ${stationName}`;
}

/** The controls of the route walker. */
export function WalkSection() {
  const { devControls, previewStores, appStores } = usePreview();
  const walk = useStore(previewStores.walk);
  const activeTour = useStore(appStores.tour, (state) => state.activeTour);
  const canSkip = useStore(appStores.playback, isNarrationUnfinished);

  return (
    <section>
      <h2>Walk</h2>
      <p>
        {activeTour ? describeWalk(walk) : 'Download a site and start its tour, then walk it here.'}
      </p>
      <div className="button-row">
        <button
          className="primary-button"
          disabled={!activeTour}
          onClick={walk.isRunning ? devControls.pauseWalk : devControls.startWalk}
        >
          {walk.isRunning ? 'Pause the walk' : 'Walk the route'}
        </button>
        <button disabled={!canSkip} onClick={devControls.skipToNarrationEnd}>
          Skip to the end of this story
        </button>
      </div>
      <ChoiceField
        label="Speed"
        options={SPEED_OPTIONS}
        value={walk.speedMultiplier}
        onChange={devControls.setWalkSpeed}
      />
      {activeTour && (
        <fieldset className="station-field">
          <legend>Jump to a station</legend>
          <div>
            {activeTour.stations.map(({ id, order, title }) => (
              <button
                key={id}
                title={title}
                aria-label={`Jump to station ${order}`}
                aria-current={id === walk.station?.id}
                onClick={() => devControls.jumpToStation(id)}
              >
                {order}
              </button>
            ))}
          </div>
        </fieldset>
      )}
      <ChoiceField
        label="GPS noise"
        options={GPS_NOISE_OPTIONS}
        value={walk.gpsNoiseM}
        onChange={devControls.setGpsNoiseM}
      />
    </section>
  );
}
