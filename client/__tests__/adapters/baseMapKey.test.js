import { Platform } from 'react-native';

import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';

describe('createDeviceAdapters', () => {
  it.each([true, false])('provides BaseMap only with a key (hasGoogleMapsKey=%s)', (hasKey) => {
    const device = installNativeMocks();
    device.system.state.expoConfig.extra.hasGoogleMapsKey[Platform.OS] = hasKey;

    const { BaseMap } = device.createAdapters();

    expect(BaseMap !== null).toBe(hasKey);
  });
});
