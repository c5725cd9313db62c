import { act, screen, within } from '@testing-library/react-native';

import {
  arriveAtStation,
  emitTwoFixes,
  finishNarration,
  getStation,
  launchWithPack,
} from '../../../test/support/launchServices';
import {
  getButton,
  openStationList,
  openTourMap,
  pressButton,
  relaunchApp,
  renderApp,
} from '../../../test/support/renderApp';
import { computeDestination } from '../../src/utils/bearing';

jest.useFakeTimers();

const CASTILLO_PIN = 'Station 10, El Castillo, not visited';
const CASTILLO_ROW = /^10 · El Castillo/;
const CASTILLO_PLAYING = { title: 'El Castillo', isPlaying: true };

function emitFixesNearCastillo(app) {
  const coordinate = computeDestination(getStation(app, 'castillo'), {
    distanceM: 15,
    bearingDeg: 180,
  });
  return act(() => emitTwoFixes(app, { ...coordinate, accuracyM: 10 }));
}

test('check 4: a downloaded tour works in airplane mode', async () => {
  const app = await launchWithPack();
  app.adapters.network.setOnline(false);
  await renderApp(app);

  await openTourMap();
  await act(async () => app.adapters.location.emitFix(getStation(app, 'cove')));
  expect(screen.getByLabelText('Site plan')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Station \d+,/ })).toHaveLength(16);
  expect(screen.getByLabelText('Your location')).toBeOnTheScreen();

  await pressButton(CASTILLO_PIN);
  await pressButton('Open');
  await pressButton('Play');
  expect(app.adapters.audio.getStatus()).toMatchObject(CASTILLO_PLAYING);
});

test('check 5: two accurate fixes 15 m from a station start its narration', async () => {
  const app = await renderApp(await launchWithPack());
  await openTourMap();

  await emitFixesNearCastillo(app);

  expect(app.adapters.audio.getStatus()).toMatchObject(CASTILLO_PLAYING);
});

test('check 6: the same station does not restart 5 minutes later', async () => {
  const app = await renderApp(await launchWithPack());
  await openTourMap();
  await emitFixesNearCastillo(app);
  await act(() => finishNarration(app));

  app.adapters.clock.advanceTime(5 * 60_000);
  await emitFixesNearCastillo(app);

  expect(app.adapters.audio.history).toEqual(['triggerSound', 'El Castillo']);
});

test('check 7: an arrival during a narration offers Play now without interrupting', async () => {
  const app = await renderApp(await launchWithPack());
  await openTourMap();
  await emitFixesNearCastillo(app);

  await act(() => arriveAtStation(app, 'cove'));

  const toast = within(screen.getByTestId('arrival-toast'));
  expect(toast.getByRole('button', { name: 'Play now' })).toBeOnTheScreen();
  expect(app.adapters.audio.getStatus()).toMatchObject(CASTILLO_PLAYING);
});

test('check 8: manual play works when location permission is denied', async () => {
  const app = await renderApp(await launchWithPack());
  app.adapters.location.setAccess('denied');

  await openTourMap();
  expect(screen.getByText('Location isn’t allowed')).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Auto-play' })).not.toBeChecked();

  await pressButton(CASTILLO_PIN);
  await pressButton('Play');
  expect(app.adapters.audio.getStatus()).toMatchObject(CASTILLO_PLAYING);
});

test('check 9: progress past 80% survives closing the app', async () => {
  const app = await renderApp(await launchWithPack());
  await openStationList();
  await pressButton('Play El Castillo');
  await act(async () => app.adapters.audio.advancePlayback(85));

  await relaunchApp(app);
  await openStationList();
  expect(getButton(CASTILLO_ROW)).toHaveAccessibleName(/Visited/);

  await pressButton(CASTILLO_ROW);
  expect(
    screen.getByRole('adjustable', { name: 'Position in the story' }),
  ).toHaveAccessibilityValue({ text: '1:25 of 1:40' });
});
