import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  arriveAtStation,
  finishNarration,
  playStation,
} from '../../../test/support/launchServices';
import { getButton, pressButton } from '../../../test/support/renderApp';
import {
  FIRST_TITLE,
  getAudioStatus,
  getHeading,
  openStation,
  renderPlayingStation,
  renderStationDetail,
  renderStationList,
  renderStationListOnTour,
  SECOND_TITLE,
} from './stationHarness';

describe('adjacent station buttons', () => {
  it('opens the next station in order', async () => {
    await renderStationDetail();

    await pressButton('Next');

    expect(screen.getByText('Station 2 of 16')).toBeVisible();
  });

  it('disables Previous on the first station', async () => {
    await renderStationDetail();

    expect(getButton('Previous')).toBeDisabled();
  });

  it('disables Next on the last station', async () => {
    const app = await renderStationList();
    await act(() => playStation(app, 'south-gate'));

    await pressButton(/^Open /);

    expect(getButton('Next')).toBeDisabled();
  });

  it('adds no screen to the stack', async () => {
    await renderStationDetail();
    await pressButton('Next');

    await pressButton('Back');

    expect(getHeading('Stations')).toBeVisible();
  });

  it('resets the carousel', async () => {
    await renderStationDetail();
    await pressButton('Next picture');

    await pressButton('Next');

    expect(screen.getByText('Today · 1 / 2')).toBeVisible();
  });

  it('removes the title bar of a scrolled screen', async () => {
    await renderStationDetail();
    fireEvent.scroll(getHeading('Background'), { nativeEvent: { contentOffset: { y: 900 } } });

    await pressButton('Next');

    expect(screen.getAllByText(SECOND_TITLE)).toHaveLength(1);
  });

  it('does not interrupt playback', async () => {
    const app = await renderPlayingStation();

    await pressButton('Next');

    expect(getAudioStatus(app)).toMatchObject({ title: FIRST_TITLE, isPlaying: true });
  });
});

describe('mini player', () => {
  it('is absent on the playing station', async () => {
    await renderPlayingStation();

    expect(screen.queryByTestId('mini-player')).toBeNull();
  });

  it('leads from another station back to the playing one', async () => {
    await renderPlayingStation();
    await pressButton('Next');

    await pressButton(`Open ${FIRST_TITLE}`);

    expect(getHeading(FIRST_TITLE)).toBeVisible();
  });
});

describe('following the player', () => {
  async function renderDuringPlayAll(stationOrder) {
    const app = await renderStationList();
    await pressButton('Play all');
    await openStation(stationOrder);
    return app;
  }

  async function renderPlayingOnTour() {
    const app = await renderStationListOnTour();
    await openStation(1);
    await pressButton('Play');
    return app;
  }

  it('follows Play all to the next station', async () => {
    const app = await renderDuringPlayAll(1);

    await act(() => finishNarration(app));

    expect(getHeading(SECOND_TITLE)).toBeVisible();
  });

  it('follows two advances with no render between them', async () => {
    const app = await renderDuringPlayAll(1);

    await act(async () => {
      await finishNarration(app);
      await finishNarration(app);
    });

    expect(screen.getByText('Station 3 of 16')).toBeVisible();
  });

  it('follows Play all on Transcript', async () => {
    const app = await renderDuringPlayAll(1);
    await pressButton('Transcript');

    await act(() => finishNarration(app));

    expect(getButton(`Sentence 1 of ${SECOND_TITLE}`)).toBeSelected();
  });

  it('stays on a station that is not the playing one', async () => {
    const app = await renderDuringPlayAll(5);

    await act(() => finishNarration(app));

    expect(screen.getByText('Station 5 of 16')).toBeVisible();
  });

  it('stays when a single narration ends', async () => {
    const app = await renderPlayingStation();

    await act(() => finishNarration(app));

    expect(getHeading(FIRST_TITLE)).toBeVisible();
  });

  it('follows an arrival after the narration has ended', async () => {
    const app = await renderPlayingOnTour();
    await act(() => finishNarration(app));

    await act(() => arriveAtStation(app, 'wall'));

    expect(getHeading(SECOND_TITLE)).toBeVisible();
  });

  it('follows "Play now" to a queued station', async () => {
    const app = await renderPlayingOnTour();
    await act(() => arriveAtStation(app, 'wall'));

    await pressButton('Play now');

    expect(getHeading(SECOND_TITLE)).toBeVisible();
  });
});
