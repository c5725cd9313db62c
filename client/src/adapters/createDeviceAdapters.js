import AsyncStorage from '@react-native-async-storage/async-storage';

import { readConfig } from '../config';
import { createAppStateAdapter } from './appState';
import { createAudioAdapter } from './audio';
import { BaseMap } from './BaseMap';
import { createClipboardAdapter } from './clipboard';
import { createClockAdapter } from './clock';
import { createFileSystemAdapter } from './fileSystem';
import { createHapticsAdapter } from './haptics';
import { createLocationAdapter } from './location';
import { createMailAdapter } from './mail';
import { createNetworkAdapter } from './network';
import { createSystemSettingsAdapter } from './systemSettings';

/** Creates the adapters that connect the services to a phone. */
export function createDeviceAdapters() {
  const config = readConfig();
  return {
    config,
    clock: createClockAdapter(),
    appState: createAppStateAdapter(),
    storage: AsyncStorage,
    network: createNetworkAdapter(),
    fileSystem: createFileSystemAdapter(),
    location: createLocationAdapter(),
    audio: createAudioAdapter(),
    haptics: createHapticsAdapter(),
    mail: createMailAdapter(),
    clipboard: createClipboardAdapter(),
    systemSettings: createSystemSettingsAdapter(),
    BaseMap: config.hasGoogleMapsKey ? BaseMap : null,
  };
}
