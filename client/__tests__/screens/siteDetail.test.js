import { act, screen } from '@testing-library/react-native';

import { faults } from '../../../test/fakes/fakeFaults';
import { createFakePackHost, PACK_FILE_PATTERN } from '../../../test/fakes/fakePackHost';
import { launchWithLanguage, launchWithPack, SITE_ID } from '../../../test/support/launchServices';
import {
  getButton,
  openSiteDetail,
  pressButton,
  pressRadio,
  relaunchApp,
  renderApp,
} from '../../../test/support/renderApp';

jest.useFakeTimers();

async function renderSiteDetail(app) {
  await renderApp(app);
  await openSiteDetail();
  return app;
}

it.each(['Description of Tulum', '16 stations', '27 min', '1.3 km', 'Download · 12 MB'])(
  'shows "%s" before a download',
  async (expectedText) => {
    await renderSiteDetail(await launchWithLanguage());

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('a download in progress', () => {
  async function renderPartialDownload() {
    const app = await renderSiteDetail(await launchWithLanguage());
    app.adapters.host.holdAfterBytes(4_800_000);
    await pressButton('Download · 12 MB');
  }

  it('pauses on Pause', async () => {
    await renderPartialDownload();

    await pressButton('Pause download');

    expect(screen.getByText('Paused')).toBeVisible();
  });

  it('returns to the Download button on Cancel', async () => {
    await renderPartialDownload();

    await pressButton('Cancel download');

    expect(getButton('Download · 12 MB')).toBeEnabled();
  });

  it('waits behind another pack', async () => {
    const app = await launchWithLanguage();
    app.adapters.host.holdAfterBytes(0);
    app.services.downloads.startDownload(SITE_ID, 'fr');
    await renderSiteDetail(app);

    await pressButton('Download · 12 MB');

    expect(screen.getByText('Waiting to download')).toBeVisible();
  });
});

describe('a failed download', () => {
  it.each([
    ['a sign-in page', faults.captivePortal, /need a sign-in/],
    ['HTTP 500', faults.createStatus(500), /server couldn’t send/],
    ['a short file', faults.shortFile, /arrived damaged/],
    ['a connection reset', faults.connectionReset, /connection was lost/],
  ])('explains %s', async (_description, fault, expectedMessage) => {
    const app = await renderSiteDetail(await launchWithLanguage());
    app.adapters.host.addFault(PACK_FILE_PATTERN, fault);

    await pressButton('Download · 12 MB');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('states the storage that it needs', async () => {
    const app = await renderSiteDetail(await launchWithLanguage());
    app.adapters.fileSystem.setFreeSpaceBytes(14_000_000);

    await pressButton('Download · 12 MB');

    expect(screen.getByText('Not enough storage (need 15 MB)')).toBeVisible();
  });

  it('completes on Retry', async () => {
    const app = await renderSiteDetail(await launchWithLanguage());
    app.adapters.host.addFault(PACK_FILE_PATTERN, faults.shortFile);
    await pressButton('Download · 12 MB');
    app.adapters.host.clearFaults();

    await pressButton('Retry');

    expect(getButton('Start tour')).toBeEnabled();
  });
});

describe('an outdated pack', () => {
  async function renderOutdatedPack() {
    const app = await renderSiteDetail(await launchWithPack());
    app.adapters.host.publishPack(SITE_ID, 'en');
    await act(app.services.catalogue.refreshCatalogue);
    return app;
  }

  it('is ready again after Update', async () => {
    await renderOutdatedPack();

    await pressButton('Update');

    expect(screen.getByText('Ready offline · 12 MB')).toBeVisible();
  });

  it('can still start a tour after a failed update', async () => {
    const app = await renderOutdatedPack();
    app.adapters.host.addFault(PACK_FILE_PATTERN, faults.shortFile);

    await pressButton('Update');

    expect(getButton('Start tour')).toBeEnabled();
  });
});

describe('a site with no pack in the interface language', () => {
  async function renderSpanishOnlySite() {
    const host = createFakePackHost({ languageCodes: ['es'] });
    await renderSiteDetail(await launchWithLanguage({ host }));
  }

  it('names the missing language', async () => {
    await renderSpanishOnlySite();

    expect(screen.getByText('This guide isn’t available in English yet.')).toBeVisible();
  });

  it('can be downloaded in another language', async () => {
    await renderSpanishOnlySite();
    await pressButton('Choose another language');

    await pressRadio('Spanish · 12 MB');

    expect(getButton('Start tour')).toBeEnabled();
  });
});

it('keeps the pack when the delete confirmation is cancelled', async () => {
  await renderSiteDetail(await launchWithPack());
  await pressButton('Delete download');

  await pressButton('Cancel');

  expect(getButton('Start tour')).toBeEnabled();
});

it('recovers through Repair from a disk error at launch', async () => {
  const app = await renderApp(await launchWithPack());
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.adapters.fileSystem, 'listDirectory').mockRejectedValueOnce(new Error('EIO'));
  await relaunchApp(app);
  await openSiteDetail();

  await pressButton('Repair');

  expect(getButton('Start tour')).toBeEnabled();
});

it('describes an installed site with no catalogue and no network', async () => {
  const app = await renderApp(await launchWithPack());
  app.adapters.storage.values.delete('sacbe.catalogue');
  await act(async () => app.adapters.network.setOnline(false));
  await relaunchApp(app);

  await openSiteDetail();

  expect(screen.getByText('Description of Tulum')).toBeVisible();
});
