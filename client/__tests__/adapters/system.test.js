import { Linking, Platform } from 'react-native';

import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';

let device;
let adapters;

beforeEach(() => {
  jest.clearAllMocks();
  device = installNativeMocks();
  adapters = device.createAdapters();
});

describe('appState', () => {
  it.each([
    ['active', true],
    ['inactive', false],
    ['background', false],
  ])('reports %s as isForeground=%p', async (state, expectedIsForeground) => {
    const listener = jest.fn();
    adapters.appState.subscribe(listener);

    await device.appState.setState(state);

    expect(listener).toHaveBeenCalledWith(expectedIsForeground);
  });

  it('reports the closing of quick settings only on Android', async () => {
    const listener = jest.fn();
    adapters.appState.subscribe(listener);

    await device.appState.closeQuickSettings();

    expect(listener.mock.calls).toEqual(Platform.OS === 'android' ? [[true]] : []);
  });
});

describe('network', () => {
  it.each([
    ['online', true],
    ['lan_only', true],
    ['offline', false],
  ])('reads %s as isOnline=%p', async (connection, expectedIsOnline) => {
    await device.network.setConnection(connection);

    expect(await adapters.network.getIsOnline()).toBe(expectedIsOnline);
  });

  it('reports changes until unsubscribed', async () => {
    const listener = jest.fn();
    const unsubscribe = adapters.network.subscribe(listener);

    await device.network.setConnection('offline');
    unsubscribe();
    await device.network.setConnection('online');

    expect(listener.mock.calls).toEqual([[false]]);
  });
});

describe('mail', () => {
  const MAIL = { recipient: 'feedback@example.com', subject: 'Map', body: 'A pin is misplaced.' };

  it('is unavailable without an account', async () => {
    device.system.state.hasMailAccount = false;

    expect(await adapters.mail.getIsAvailable()).toBe(false);
  });

  it('prefills the composer', async () => {
    await adapters.mail.composeMail(MAIL);

    expect(device.modules['expo-mail-composer'].composeAsync).toHaveBeenCalledWith({
      recipients: [MAIL.recipient],
      subject: MAIL.subject,
      body: MAIL.body,
    });
  });

  it.each([
    ['sent', { ios: 'sent', android: 'unknown' }],
    ['cancelled', { ios: 'cancelled', android: 'unknown' }],
    ['saved', { ios: 'unknown', android: 'unknown' }],
  ])('reports a %s mail as %j', async (mailOutcome, expectedResults) => {
    device.system.state.mailOutcome = mailOutcome;

    expect(await adapters.mail.composeMail(MAIL)).toBe(expectedResults[Platform.OS]);
  });
});

describe('clipboard', () => {
  it('copies the text', async () => {
    await adapters.clipboard.copyText('Sacbé');

    expect(device.system.state.clipboardText).toBe('Sacbé');
  });
});

describe('haptics', () => {
  it('plays the success pattern', () => {
    adapters.haptics.playArrivalCue();

    expect(device.modules['expo-haptics'].notificationAsync).toHaveBeenCalledWith('success');
  });

  it('resolves when the cue fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    device.modules['expo-haptics'].notificationAsync.mockRejectedValue(new Error('No vibrator'));

    await expect(adapters.haptics.playArrivalCue()).resolves.toBeUndefined();
  });
});

describe('systemSettings', () => {
  it('lists language codes in order of preference', () => {
    device.system.state.locales = [
      { languageTag: 'zh-Hans-CN', languageCode: 'zh' },
      { languageTag: 'und', languageCode: null },
      { languageTag: 'es-419', languageCode: 'es' },
    ];

    expect(adapters.systemSettings.getLanguageCodes()).toEqual(['zh', 'es']);
  });

  it.each([
    ['metric', 'metric'],
    ['us', 'imperial'],
    ['uk', 'imperial'],
    [null, 'metric'],
  ])('maps the measurement system %p to %s', (measurementSystem, expectedSystem) => {
    device.system.state.locales = [{ measurementSystem }];

    expect(adapters.systemSettings.getMeasurementSystem()).toBe(expectedSystem);
  });

  it("opens the app's settings", () => {
    adapters.systemSettings.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('opens the settings closest to the location switch', () => {
    const [expectedFunction, ...expectedArguments] = Platform.select({
      ios: [Linking.openSettings],
      android: [Linking.sendIntent, 'android.settings.LOCATION_SOURCE_SETTINGS'],
    });

    adapters.systemSettings.openLocationSettings();

    expect(expectedFunction).toHaveBeenCalledWith(...expectedArguments);
  });
});
