import { act, screen } from '@testing-library/react-native';

import { getStationVisit, SITE_ID } from '../../../test/support/launchServices';
import { getButton, pressButton } from '../../../test/support/renderApp';
import { FIRST_TITLE, getHeading, renderStationDetail } from './stationHarness';

describe('text', () => {
  it.each(['Background', 'Architecture', 'Significance', 'Fact 1', 'Fact 2'])(
    'shows the %s text',
    async (label) => {
      await renderStationDetail();

      expect(screen.getByText(`${label} of ${FIRST_TITLE}`)).toBeVisible();
    },
  );

  it.each([
    ['Architecture', { architecture: '' }],
    ['Facts and stories', { facts: [] }],
    ['Sources', { sourceIds: [] }],
  ])('omits %s when it is empty', async (title, stationChanges) => {
    await renderStationDetail(stationChanges);

    expect(screen.queryByText(title)).toBeNull();
  });

  it('keeps the language of pack text when the interface language changes', async () => {
    const app = await renderStationDetail();

    await act(async () => app.services.settings.updateSettings({ lang: 'ja' }));

    expect(screen.getByText(`Background of ${FIRST_TITLE}`)).toHaveProp(
      'accessibilityLanguage',
      'en',
    );
  });

  it('lists the sources on request', async () => {
    await renderStationDetail();

    await pressButton('Sources');

    expect(screen.getByText('Incidents of Travel in Yucatan')).toBeVisible();
  });
});

describe('visited button', () => {
  it('marks the station visited', async () => {
    const app = await renderStationDetail();

    await pressButton('Mark as visited');

    expect(getStationVisit(app, 'welcome').visited).toBe(true);
  });

  it('undoes the mark', async () => {
    const app = await renderStationDetail();
    await pressButton('Mark as visited');

    await pressButton('Undo');

    expect(getStationVisit(app, 'welcome').visited).toBe(false);
  });
});

it('opens Feedback with the station selected', async () => {
  await renderStationDetail();

  await pressButton('Feedback');

  expect(getButton('Station (optional)')).toHaveTextContent(FIRST_TITLE, { exact: false });
});

it('shows the unavailable state when an update removes the station', async () => {
  const app = await renderStationDetail();
  app.adapters.host.publishPack(SITE_ID, 'en', { editTour: ({ stations }) => stations.shift() });

  await act(() => app.services.catalogue.refreshCatalogue());
  await act(() => app.services.downloads.startDownload(SITE_ID, 'en'));

  expect(getHeading('This is no longer available')).toBeVisible();
});

it.each([
  ['Station List', 'Back'],
  ['Station Detail', 'Play'],
  ['Transcript', 'Transcript'],
  ['the photo viewer', 'View picture full screen'],
])('shows the unavailable state on %s when the pack is deleted', async (_, buttonName) => {
  const app = await renderStationDetail();
  await pressButton(buttonName);

  await act(async () => app.services.downloads.deleteSite(SITE_ID));

  expect(getHeading('This is no longer available')).toBeVisible();
});
