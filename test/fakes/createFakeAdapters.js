import { createEmitter } from '../../client/src/utils/createEmitter';
import { createFakeAudio } from './fakeAudio';
import { createFakeFileSystem } from './fakeFileSystem';
import { createFakeLocation } from './fakeLocation';
import { createFakeMail } from './fakeMail';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePackHost } from './fakePackHost';
import { createFakeStorage } from './fakeStorage';

function createFakeClock() {
  let nowMs = Date.UTC(2027, 0, 15, 14);
  return {
    getNowMs: () => nowMs,
    advanceTime(durationMs) {
      nowMs += durationMs;
    },
  };
}

function createFakeSystemSettings(languageCodes) {
  const openedScreens = [];
  return {
    getLanguageCodes: () => languageCodes,
    getMeasurementSystem: () => 'metric',
    openAppSettings: () => openedScreens.push('app'),
    openLocationSettings: () => openedScreens.push('location'),
    openedScreens,
  };
}

/** Returns the adapters whose state ends with the process. */
function createProcessAdapters({ clock, fileSystem }) {
  const appStateEmitter = createEmitter();
  const cueTimesMs = [];
  return {
    appState: { subscribe: appStateEmitter.subscribe, setForeground: appStateEmitter.emit },
    audio: createFakeAudio(fileSystem),
    haptics: { playArrivalCue: () => cueTimesMs.push(clock.getNowMs()), cueTimesMs },
    location: createFakeLocation(clock),
  };
}

/** Creates a fake for every adapter. `host` is the fake pack host that the network reaches. */
export function createFakeAdapters({
  host = createFakePackHost(),
  languageCodes = ['en'],
  BaseMap = null,
} = {}) {
  const clock = createFakeClock();
  const network = createFakeNetwork(host);
  const fileSystem = createFakeFileSystem(network);
  const copiedTexts = [];
  return {
    config: {
      appVersion: '1.2.3',
      catalogueUrl: host.catalogueUrl,
      feedbackEmail: 'feedback@sacbe.example',
    },
    clock,
    network,
    fileSystem,
    storage: createFakeStorage(),
    mail: createFakeMail(),
    clipboard: { copyText: async (text) => copiedTexts.push(text), copiedTexts },
    systemSettings: createFakeSystemSettings(languageCodes),
    BaseMap,
    ...createProcessAdapters({ clock, fileSystem }),
    host,
  };
}

/** Returns the adapters of the same device after process death: storage and files survive. */
export function createRelaunchAdapters(adapters) {
  return { ...adapters, ...createProcessAdapters(adapters) };
}
