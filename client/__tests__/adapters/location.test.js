import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import { flushPromises } from '../../../test/support/flushPromises';

const NOTIFICATION = { notificationTitle: 'Tour läuft', notificationBody: 'Tulum' };
const FIX = { lat: 20.2147, lng: -87.429, accuracyM: 8, timestampMs: 1_800_000_000_000 };

let device;
let location;
let listener;

beforeEach(() => {
  device = installNativeMocks();
  ({ location } = device.createAdapters());
  listener = jest.fn();
});

afterEach(() => jest.restoreAllMocks());

async function startTracking() {
  await location.requestAccess();
  await location.startUpdates(NOTIFICATION);
}

describe('access', () => {
  it.each(['undetermined', 'granted', 'approximate', 'denied'])('reads %s', async (permission) => {
    device.location.state.permission = permission;

    expect(await location.getAccess()).toBe(permission);
  });

  it.each([
    ['granted', 'granted'],
    ['approximate', 'approximate'],
    ['denied', 'denied'],
    ['undetermined', 'denied'],
  ])('maps the dialog result %s to %s', async (dialogResult, expectedAccess) => {
    device.location.state.permissionDialogResult = dialogResult;

    expect(await location.requestAccess()).toBe(expectedAccess);
  });

  it.each(['getAccess', 'requestAccess'])('%s reports disabled services', async (methodName) => {
    Object.assign(device.location.state, { permission: 'granted', areServicesEnabled: false });

    expect(await location[methodName]()).toBe('services_off');
  });
});

describe('startUpdates', () => {
  it('requests fixes for a stationary device', async () => {
    await startTracking();

    expect(device.location.state.registeredTask.options).toMatchObject({
      accuracy: device.modules['expo-location'].Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 2000,
      pausesUpdatesAutomatically: false,
    });
  });

  it('makes the tracking visible', async () => {
    await startTracking();

    expect(device.location.state.registeredTask.options).toMatchObject({
      showsBackgroundLocationIndicator: true,
      foregroundService: NOTIFICATION,
    });
  });

  it('ties the foreground service to the life of the app', async () => {
    await startTracking();

    const { foregroundService } = device.location.state.registeredTask.options;
    expect(foregroundService.killServiceOnDestroy).toBe(true);
  });

  it('does not start while the app is in the background', async () => {
    await device.appState.setState('background');

    startTracking();
    await flushPromises();

    expect(device.location.state.registeredTask).toBeNull();
  });

  it('starts once the app is active again', async () => {
    await device.appState.setState('background');
    startTracking();
    await flushPromises();

    await device.appState.setState('active');

    expect(device.location.state.registeredTask).not.toBeNull();
  });
});

describe('stopUpdates', () => {
  it('resolves when no task is registered', async () => {
    await expect(location.stopUpdates()).resolves.toBeUndefined();
  });

  it('unregisters the task of a previous process', async () => {
    await startTracking();
    const relaunchedAdapters = device.createAdapters();

    await relaunchedAdapters.location.stopUpdates();

    expect(device.location.state.registeredTask).toBeNull();
  });
});

describe('subscribeToFixes', () => {
  let unsubscribe;

  beforeEach(async () => {
    unsubscribe = location.subscribeToFixes(listener);
    await startTracking();
    await device.appState.setState('background');
  });

  it('delivers a batch in one call', async () => {
    const fixes = [FIX, { ...FIX, timestampMs: FIX.timestampMs - 2000 }];

    await device.location.deliverFixes(fixes);

    expect(listener.mock.calls).toEqual([[fixes]]);
  });

  it.each([
    [-1, null],
    [null, null],
    [0, 0],
  ])('maps accuracy %p to %p', async (accuracyM, expectedAccuracyM) => {
    await device.location.deliverFixes([{ ...FIX, accuracyM }]);

    expect(listener).toHaveBeenCalledWith([{ ...FIX, accuracyM: expectedAccuracyM }]);
  });

  it('continues after a transient error', async () => {
    jest.spyOn(console, 'warn').mockImplementation();

    await device.location.deliverError('kCLErrorLocationUnknown');
    await device.location.deliverFixes([FIX]);

    expect(listener.mock.calls).toEqual([[[FIX]]]);
  });

  it('finishes the task without awaiting the listener', async () => {
    listener.mockReturnValue(new Promise(() => {}));

    await expect(device.location.deliverFixes([FIX])).resolves.toBeUndefined();
  });

  it('stops after unsubscribing', async () => {
    unsubscribe();

    await device.location.deliverFixes([FIX]);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('subscribeToHeading', () => {
  async function emitHeading(trueHeading) {
    await flushPromises();
    device.location.emitHeading({ trueHeading, magHeading: 92 });
  }

  it.each([
    [90, 90],
    [-1, 92],
    [-1.5, 358.5],
  ])('maps trueHeading=%p to %p', async (trueHeading, expectedHeadingDeg) => {
    await startTracking();
    location.subscribeToHeading(listener);

    await emitHeading(trueHeading);

    expect(listener).toHaveBeenCalledWith(expectedHeadingDeg);
  });

  it('keeps serving the first listener after a second subscribes', async () => {
    await startTracking();
    location.subscribeToHeading(listener);
    location.subscribeToHeading(jest.fn());

    await emitHeading(90);

    expect(listener.mock.calls).toEqual([[90]]);
  });

  it('serves a listener that subscribed before the permission was granted', async () => {
    location.subscribeToHeading(listener);
    await flushPromises();
    await startTracking();

    await emitHeading(90);

    expect(listener).toHaveBeenCalledWith(90);
  });

  it('stops the compass after the last listener unsubscribes', async () => {
    await startTracking();
    const unsubscribe = location.subscribeToHeading(listener);
    await flushPromises();

    unsubscribe();
    await flushPromises();

    expect(device.location.state.headingCallbacks.size).toBe(0);
  });
});
