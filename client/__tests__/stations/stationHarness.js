import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakePackHost } from '../../../test/fakes/fakePackHost';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchWithPack, launchWithTour, SITE_ID } from '../../../test/support/launchServices';
import { openStationList, pressButton, renderApp } from '../../../test/support/renderApp';

export const FIRST_TITLE = 'Welcome to the City of Dawn';
export const SECOND_TITLE = 'The Wall and Watchtower';

export const getHeading = (name) => screen.getByRole('heading', { name });

export const getSeekBar = () => screen.getByRole('adjustable', { name: 'Position in the story' });

export const getAudioStatus = (app) => app.adapters.audio.getStatus();

/** Opens Station Detail from the Station List row with `order`. */
export const openStation = (order) => pressButton(new RegExp(`^${order} · `));

/** Renders Station List with no tour. `stationChanges` overrides fields of the first station. */
export async function renderStationList(stationChanges = {}) {
  const host = createFakePackHost({ languageCodes: [] });
  host.publishPack(SITE_ID, 'en', {
    editTour: ({ stations }) => Object.assign(stations[0], stationChanges),
  });
  const app = await renderApp(await launchWithPack({ host }));
  await openStationList();
  return app;
}

/** Renders Station List during a tour. */
export async function renderStationListOnTour() {
  const app = await renderApp(await launchWithTour());
  await pressButton('Station list');
  return app;
}

/** Like `renderStationList`, with the first station open. */
export async function renderStationDetail(stationChanges) {
  const app = await renderStationList(stationChanges);
  await openStation(1);
  return app;
}

/** Like `renderStationDetail`, with the station playing. */
export async function renderPlayingStation() {
  const app = await renderStationDetail();
  await pressButton('Play');
  return app;
}

export function advancePlayback(app, durationSec) {
  return act(async () => app.adapters.audio.advancePlayback(durationSec));
}

/** Performs the gesture with `testId`, from its neutral values to those of `event`. */
export async function performGesture(testId, event = {}) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, scale: 1 },
      { state: State.ACTIVE, scale: 1 },
      { ...event, state: State.ACTIVE },
      { state: State.END, ...event },
    ]);
    await flushPromises();
  });
}
