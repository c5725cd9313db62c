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
 * `handleRequest(url, init)` returns the Response for both fetch and file downloads, so the real
 * download service can install a pack.
 *
 * @example
 * const device = installNativeMocks({ catalogueUrl, handleRequest });
 * const services = createServices(device.createAdapters());
 */
export function installNativeMocks({
  catalogueUrl = 'https://example.com/catalogue.json',
  handleRequest = () => new Response('', { status: 404 }),
} = {}) {
  const network = createNetworkMock({ handleRequest });
  const fileSystem = createFileSystemMock(network.controls);
  const audio = createAudioMock(fileSystem.controls);
  const location = createLocationMock();
  const system = createSystemMock({ catalogueUrl });

  const mocks = [network, fileSystem, audio, location, system];
  const modules = Object.assign({}, ...mocks.map((mock) => mock.modules));
  Object.entries(modules).forEach(([name, mockModule]) => jest.doMock(name, () => mockModule));
  globalThis.fetch = network.controls.fetchResponse;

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
    modules,
    appState: installAppStateMock(),
    audio: audio.controls,
    fileSystem: fileSystem.controls,
    location: location.controls,
    network: network.controls,
    system: system.controls,
  };
}
