import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  arriveAtStation,
  emitTwoFixes,
  finishNarration,
  getStation,
  getTulumTour,
} from '../../../test/support/launchServices';
import { getButton, markStationsVisited, pressButton } from '../../../test/support/renderApp';
import { computeDestination } from '../../src/utils/bearing';
import {
  advancePlayback,
  FIRST_TITLE,
  getAudioStatus,
  getHeading,
  openStation,
  renderStationList,
  renderStationListOnTour,
  SECOND_TITLE,
} from './stationHarness';

const getFirstRow = () => getButton(`1 · ${FIRST_TITLE}`);

function markFirstStationsVisited(app, stationCount) {
  const stationIds = getTulumTour(app).stations.map(({ id }) => id);
  return markStationsVisited(app, stationIds.slice(0, stationCount));
}

describe('row', () => {
  it('shows the duration', async () => {
    await renderStationList();

    expect(getFirstRow()).toHaveTextContent(/1:40$/);
  });

  it('opens Station Detail', async () => {
    await renderStationList();

    await openStation(2);

    expect(getHeading(SECOND_TITLE)).toBeVisible();
  });

  it('states that a station is visited', async () => {
    const app = await renderStationList();

    await markFirstStationsVisited(app, 1);

    expect(getFirstRow()).toHaveTextContent(/Visited · 1:40$/);
  });

  it('shows the remaining time while playing', async () => {
    const app = await renderStationList();
    await pressButton(`Play ${FIRST_TITLE}`);

    await advancePlayback(app, 48);

    expect(getFirstRow()).toHaveTextContent(/Playing · 0:52 left$/);
  });

  it('pauses its station', async () => {
    const app = await renderStationList();
    await pressButton(`Play ${SECOND_TITLE}`);

    await pressButton(`Pause ${SECOND_TITLE}`);

    expect(getAudioStatus(app)).toMatchObject({ title: SECOND_TITLE, isPlaying: false });
  });
});

describe('progress header', () => {
  it.each([
    [0, '0 of 16 visited · 27 min of stories left'],
    [8, '8 of 16 visited · 13 min of stories left'],
    [16, '16 of 16 visited · Tour complete'],
  ])('summarizes %d visited stations', async (visitedCount, expectedText) => {
    const app = await renderStationList();

    await markFirstStationsVisited(app, visitedCount);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('Play all', () => {
  it('plays the stations in order', async () => {
    const app = await renderStationList();
    await pressButton('Play all');

    await act(() => finishNarration(app));

    expect(app.adapters.audio.history).toEqual([FIRST_TITLE, SECOND_TITLE]);
  });

  it.each([
    [1, SECOND_TITLE],
    [16, FIRST_TITLE],
  ])('with %d visited starts at "%s"', async (visitedCount, expectedTitle) => {
    const app = await renderStationList();
    await markFirstStationsVisited(app, visitedCount);

    await pressButton('Play all');

    expect(getAudioStatus(app).title).toBe(expectedTitle);
  });

  it('stops on "Stop playing"', async () => {
    const app = await renderStationList();
    await pressButton('Play all');

    await pressButton('Stop playing');

    expect(getAudioStatus(app).isPlaying).toBe(false);
  });
});

describe('during a tour', () => {
  it('shows the distance to a station', async () => {
    const app = await renderStationListOnTour();

    await act(() =>
      emitTwoFixes(
        app,
        computeDestination(getStation(app, 'welcome'), { distanceM: 90, bearingDeg: 0 }),
      ),
    );

    expect(getFirstRow()).toHaveTextContent(/1:40 · 90 m away$/);
  });

  it('announces an arrival', async () => {
    const app = await renderStationListOnTour();

    await act(() => arriveAtStation(app, 'wall'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `You’ve reached ${SECOND_TITLE}`,
    );
  });

  it('plays a queued station from the mini player', async () => {
    const app = await renderStationListOnTour();
    await pressButton(`Play ${FIRST_TITLE}`);
    await act(() => arriveAtStation(app, 'wall'));

    await pressButton('Play now');

    expect(getAudioStatus(app).title).toBe(SECOND_TITLE);
  });
});
