import { screen } from '@testing-library/react-native';

import {
  getStationVisit,
  getTulumTour,
  launchWithLanguage,
  launchWithPack,
  SITE_ID,
} from '../../../test/support/launchServices';
import {
  pressButton,
  pressElement,
  pressTab,
  relaunchApp,
  renderApp,
} from '../../../test/support/renderApp';

jest.useFakeTimers();

async function renderSettings(app) {
  await renderApp(app);
  await pressTab('Settings');
  return app;
}

it.each([
  ['Auto-play', false],
  ['Arrival chime', false],
  ['Online base map', true],
])('keeps a change of "%s" after a relaunch', async (name, expectedChecked) => {
  const app = await renderSettings(await launchWithLanguage());
  await pressElement(screen.getByRole('switch', { name }));

  await relaunchApp(app);
  await pressTab('Settings');

  expect(screen.getByRole('switch', { name, checked: expectedChecked })).toBeVisible();
});

it('says when a change could not be saved', async () => {
  const app = await renderSettings(await launchWithLanguage());
  app.adapters.storage.failWrites();

  await pressElement(screen.getByRole('switch', { name: 'Auto-play' }));

  expect(screen.getByText('Your progress couldn’t be saved')).toBeVisible();
});

it('downloads the pack of a new language from its prompt', async () => {
  const app = await launchWithPack({ lang: 'fr' });
  app.services.settings.updateSettings({ lang: 'en' });
  await renderSettings(app);

  await pressButton('Download English pack');

  expect(getTulumTour(app).lang).toBe('en');
});

it.each([
  ['Reset', false],
  ['Cancel', true],
])('answering Reset visited with %s leaves visited=%s', async (buttonName, expectedVisited) => {
  const app = await launchWithPack();
  app.services.visits.markVisited(SITE_ID, 'castillo');
  await renderSettings(app);
  await pressButton('Reset visited');

  await pressButton(buttonName);

  expect(getStationVisit(app, 'castillo').visited).toBe(expectedVisited);
});

describe('About', () => {
  it.each([
    'Version 1.2.3',
    /We collect nothing/,
    'The stories are spoken by synthetic voices.',
    /Literata/,
  ])('shows %s', async (expectedText) => {
    await renderSettings(await launchWithPack());

    await pressButton('About');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('lists the sources of a pack on request', async () => {
    await renderSettings(await launchWithPack());
    await pressButton('About');

    await pressButton('Sources');

    expect(screen.getByText('Incidents of Travel in Yucatan')).toBeVisible();
  });
});
