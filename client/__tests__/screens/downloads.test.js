import { screen } from '@testing-library/react-native';

import { launchWithLanguage, launchWithPack, SITE_ID } from '../../../test/support/launchServices';
import { getButton, pressButton, pressTab, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

async function renderDownloads(app) {
  await renderApp(app);
  await pressTab('Downloads');
}

async function renderTwoPacks() {
  const app = await launchWithPack();
  await app.services.downloads.startDownload(SITE_ID, 'fr');
  await renderDownloads(app);
}

it('leads from the empty state to Sites', async () => {
  await renderDownloads(await launchWithLanguage());

  await pressButton('Browse sites');

  expect(screen.getByRole('heading', { name: 'Maya sites' })).toBeVisible();
});

it('totals the storage of every pack', async () => {
  await renderTwoPacks();

  expect(screen.getByText('24 MB')).toBeVisible();
});

it('deletes only the chosen language', async () => {
  await renderTwoPacks();
  await pressButton('Delete Tulum (French)');

  await pressButton('Delete');

  expect(getButton(/^Delete Tulum/)).toHaveAccessibleName('Delete Tulum (English)');
});

it('shows a transfer in progress', async () => {
  const app = await launchWithLanguage();
  app.adapters.host.holdAfterBytes(0);
  app.services.downloads.startDownload(SITE_ID, 'fr');

  await renderDownloads(app);

  expect(getButton('Pause download')).toBeVisible();
});
