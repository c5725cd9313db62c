import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import { getPackKey } from '../../src/domain/packKey';
import { createServices } from '../../src/services/createServices';

describe('a pack downloaded through the device adapters', () => {
  it('has its narration on disk after an offline relaunch', async () => {
    const device = installNativeMocks();
    const services = createServices(device.createAdapters());
    await services.ready;
    await services.catalogue.refreshCatalogue();
    await services.downloads.startDownload('tulum', 'en');
    await device.network.setConnection('offline');

    const { ready, stores } = createServices(device.createAdapters());
    await ready;

    const [station] = stores.library.getState().tours[getPackKey('tulum', 'en')].stations;
    expect(device.fileSystem.hasFile(station.audioUri)).toBe(true);
  });
});
