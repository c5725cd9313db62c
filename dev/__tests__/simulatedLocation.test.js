import { createStore } from 'zustand/vanilla';

import { createSimulatedLocation } from '../preview/adapters/location';

const FIX = { lat: 20.215, lng: -87.43, accuracyM: 10 };

async function startLocation() {
  const deviceStore = createStore(() => ({ locationPermission: 'granted' }));
  const location = createSimulatedLocation({ clock: { getNowMs: () => 1000 }, deviceStore });
  const fixes = [];
  location.subscribeToFixes((batch) => fixes.push(...batch));
  await location.startUpdates();
  return { location, deviceStore, fixes };
}

it('gives two fixes in the same millisecond increasing timestamps', async () => {
  const { location, fixes } = await startLocation();

  location.emitLocationFix(FIX);
  location.emitLocationFix(FIX);

  expect(fixes.map((fix) => fix.timestampMs)).toEqual([1000, 1001]);
});

it('delivers no fix while updates are stopped', async () => {
  const { location, fixes } = await startLocation();
  await location.stopUpdates();

  location.emitLocationFix(FIX);

  expect(fixes).toEqual([]);
});

it.each([
  ['granted', [10]],
  ['approximate', [2000]],
  ['denied', []],
])(
  'with permission %s delivers the accuracies %j',
  async (locationPermission, expectedAccuraciesM) => {
    const { location, deviceStore, fixes } = await startLocation();
    deviceStore.setState({ locationPermission });

    location.emitLocationFix(FIX);

    expect(fixes.map((fix) => fix.accuracyM)).toEqual(expectedAccuraciesM);
  },
);
