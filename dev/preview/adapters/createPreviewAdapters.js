import AsyncStorage from '@react-native-async-storage/async-storage';

import appJson from '../../../client/app.json';
import { createAppStateAdapter } from '../../../client/src/adapters/appState';
import { createAudioAdapter } from '../../../client/src/adapters/audio';
import { createClipboardAdapter } from '../../../client/src/adapters/clipboard';
import { createBlobStore } from './blobStore';
import { createSimulatedFileSystem } from './fileSystem';
import { ignoreInterruptedPlay } from './ignoreInterruptedPlay';
import { createSimulatedLocation } from './location';
import { createSimulatedMail } from './mail';
import { createSimulatedNetwork } from './network';
import { createSimulatedSystemSettings } from './systemSettings';

/** Creates the device's adapters where their library works in a browser, and simulates the rest. */
export function createPreviewAdapters({ catalogueUrl, previewStores }) {
  const { device: deviceStore, panel: panelStore } = previewStores;
  const clock = { getNowMs: () => Date.now() + deviceStore.getState().clockOffsetMs };
  const network = createSimulatedNetwork(deviceStore);
  ignoreInterruptedPlay();

  return {
    config: {
      appVersion: appJson.expo.version,
      catalogueUrl,
      feedbackEmail: 'feedback@example.com',
    },
    clock,
    appState: createAppStateAdapter(),
    storage: AsyncStorage,
    network,
    fileSystem: createSimulatedFileSystem({ blobStore: createBlobStore(), deviceStore, network }),
    location: createSimulatedLocation({ clock, deviceStore }),
    audio: createAudioAdapter(),
    haptics: {
      playArrivalCue: () =>
        panelStore.setState({ statusMessage: 'The phone vibrated on arrival.' }),
    },
    mail: createSimulatedMail({ deviceStore, panelStore }),
    clipboard: createClipboardAdapter(),
    systemSettings: createSimulatedSystemSettings(panelStore),
    BaseMap: null,
  };
}
