import { createFakePackHost } from '../fakes/fakePackHost';
import { installAppStateMock } from './appStateMock';
import { createAudioMock } from './audioMock';
import { createFileSystemMock } from './fileSystemMock';
import { createLocationMock } from './locationMock';
import { createNetworkMock } from './networkMock';
import { createSystemMock } from './systemMock';

/**
 * Installs a fresh mock of every native module that the adapters use, for the platform of the Jest
 * preset, and returns the device's controls. No mock uses a timer.
 *
 * Both fetch and file downloads reach `host`, a fake pack host.
 *
 * @example
 * const device = installNativeMocks();
 * const services = createServices(device.createAdapters());
 */
export function installNativeMocks({ host = createFakePackHost({ languageCodes: ['en'] }) } = {}) {
  const network = createNetworkMock(host);
  const fileSystem = createFileSystemMock(network.controls);
  const audio = createAudioMock(fileSystem.controls);
  const location = createLocationMock();
  const system = createSystemMock({ catalogueUrl: host.catalogueUrl });

  const mocks = [network, fileSystem, audio, location, system];
  const modules = Object.assign({}, ...mocks.map((mock) => mock.modules));
  Object.entries(modules).forEach(([name, mockModule]) => jest.doMock(name, () => mockModule));
  // A component, whose import would load a second React and Reanimated on every launch.
  jest.doMock('../../client/src/adapters/BaseMap', () => ({ BaseMap: () => null }));
  globalThis.fetch = network.controls.fetch;

  /** Loads the real device adapters over this device's mocks, as a launch of the app does. */
  function createAdapters() {
    let adaptersModule;
    jest.isolateModules(() => {
      adaptersModule = require('../../client/src/adapters/createDeviceAdapters');
    });
    return adaptersModule.createDeviceAdapters();
  }

  return {
    createAdapters,
    host,
    modules,
    appState: installAppStateMock(),
    audio: audio.controls,
    fileSystem: fileSystem.controls,
    location: location.controls,
    network: network.controls,
    system: system.controls,
  };
}
