import { act, screen } from '@testing-library/react-native';

import { deferMethod } from '../../../test/support/deferMethod';
import {
  launchServices,
  launchWithLanguage,
  launchWithPack,
  arriveAtStation,
} from '../../../test/support/launchServices';
import {
  getButton,
  openSiteDetail,
  pressButton,
  pressTab,
  renderApp,
} from '../../../test/support/renderApp';
import { createTranslator } from '../../src/i18n/createTranslator';

jest.useFakeTimers();

const FORTY_PERCENT_BYTES = 4_800_000;

const getProgressPercent = () => screen.getByRole('progressbar').props['aria-valuenow'];

test('check 1: a fresh install in German lists the sites in German', async () => {
  const t = createTranslator('de');
  await renderApp(await launchServices());

  await pressButton('Deutsch');

  expect(getButton(t('sites.available'))).toHaveTextContent(/Ruinen von Tulum/);
  expect(screen.getAllByRole('button', { name: t('sites.comingSoon') })).toHaveLength(6);
  expect(screen.getAllByText(/^Ruinen von /)).toHaveLength(7);
});

test('check 2: a completed download enables Start tour', async () => {
  const app = await renderApp(await launchWithLanguage());
  await openSiteDetail();
  // Installation reads tour.json, so deferring the read holds the screen at the last byte.
  const releaseInstallation = deferMethod(app.adapters.fileSystem, 'readText', /tour\.json$/);

  await pressButton('Download · 12 MB');
  const finalPercent = getProgressPercent();
  await act(async () => releaseInstallation());

  expect(finalPercent).toBe(100);
  expect(screen.getByText('Ready offline · 12 MB')).toBeVisible();
  expect(getButton('Start tour')).toBeEnabled();
});

test('check 3: a download paused by airplane mode resumes without refetching', async () => {
  const { adapters } = await renderApp(await launchWithLanguage());
  const finishedUrls = [];
  const { downloadFile } = adapters.fileSystem;
  adapters.fileSystem.downloadFile = (request) =>
    downloadFile(request).then(() => finishedUrls.push(request.url));
  adapters.host.holdAfterBytes(FORTY_PERCENT_BYTES);
  await openSiteDetail();
  await pressButton('Download · 12 MB');

  await act(async () => adapters.network.setOnline(false));
  expect(screen.getByText('Paused')).toBeVisible();
  expect(getProgressPercent()).toBeGreaterThanOrEqual(40);

  adapters.host.clearFaults();
  await act(async () => adapters.network.setOnline(true));
  expect(getButton('Start tour')).toBeEnabled();
  expect(finishedUrls).toEqual([...new Set(finishedUrls)]);
});

test('check 10: a French pack keeps playing after a change to Japanese', async () => {
  const [french, japanese] = ['fr', 'ja'].map(createTranslator);
  const app = await renderApp(await launchWithPack({ lang: 'fr' }));
  await pressTab(french('tabs.settings'));
  await pressButton(french('settings.language'));
  await pressButton('日本語');
  await pressTab(japanese('tabs.sites'));

  await openSiteDetail();
  expect(getButton(japanese('download.downloadLanguage', { language: '日本語' }))).toBeVisible();

  await pressButton(japanese('siteDetail.startTour'));
  await act(() => arriveAtStation(app, 'castillo'));
  expect(app.adapters.audio.getStatus()).toMatchObject({
    title: 'El Castillo (fr)',
    isPlaying: true,
  });
});

test('check 12: deleting a download frees its storage', async () => {
  const { adapters } = await renderApp(await launchWithPack());
  const initialFreeBytes = adapters.fileSystem.getFreeSpaceBytes();
  await openSiteDetail();

  await pressButton('Delete download');
  await pressButton('Delete');

  const freedMegabytes = (adapters.fileSystem.getFreeSpaceBytes() - initialFreeBytes) / 1e6;
  expect(freedMegabytes).toBeCloseTo(12, 1);
  expect(getButton('Start tour')).toBeDisabled();
});
