import * as fc from 'fast-check';

import { faults } from '../../../test/fakes/fakeFaults';
import { createDownloadSimulation } from './downloadSimulation';

jest.useFakeTimers();

// One download of the simulation's pack takes about this many of each.
const MAX_ADAPTER_CALL_COUNT = 80;
const MAX_MICROTASK_COUNT = 200;

const ACTION_WEIGHTS = {
  startDownload: 8,
  startUpdate: 4,
  pauseDownload: 2,
  cancelDownload: 2,
  deletePack: 1,
  publishVersion: 1,
  republishVersion: 2,
  changeLanguage: 2,
  disconnectNetwork: 1,
  restoreNetwork: 3,
  addFault: 2,
  failStorageWrites: 1,
  deleteStoredRecords: 1,
};

const FINAL_RELAUNCH = { action: 'restoreNetwork', microtaskCount: null, remainingCallCount: 0 };

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight,
    })),
  ),
  urlPattern: fc.constantFrom(/./, /manifest/, /audio-welcome/, /audio-wall/, /plan/, /tour\.json/),
  fault: fc.constantFrom(
    faults.captivePortal,
    faults.connectionReset,
    faults.corruptFile,
    faults.shortFile,
    faults.createStatus(404),
    faults.createStatus(500),
  ),
  microtaskCount: fc.option(fc.nat(MAX_MICROTASK_COUNT), { freq: 2 }),
  remainingCallCount: fc.oneof(
    { arbitrary: fc.constant(null), weight: 4 },
    { arbitrary: fc.nat(MAX_ADAPTER_CALL_COUNT), weight: 1 },
  ),
});

it('keeps every invariant through any sequence of actions, faults and process deaths', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 16, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = await createDownloadSimulation();

    for (const step of [...steps, FINAL_RELAUNCH]) await simulation.runStep(step);

    expect(simulation.violations).toEqual([]);
  });

  await fc.assert(property, { seed: 1518, numRuns: 500, unbiased: true });
});
