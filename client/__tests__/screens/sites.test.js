import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeAdapters, createRelaunchAdapters } from '../../../test/fakes/createFakeAdapters';
import { faults } from '../../../test/fakes/fakeFaults';
import { createFakePackHost } from '../../../test/fakes/fakePackHost';
import { flushPromises } from '../../../test/support/flushPromises';
import {
  launchServices,
  launchWithLanguage,
  launchWithPack,
  launchWithTour,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';
import { getButton, pressButton, renderApp } from '../../../test/support/renderApp';

jest.useFakeTimers();

async function renderWithCatalogueFault(fault) {
  const host = createFakePackHost();
  host.addFault(/catalogue\.json$/, fault);
  return renderApp(await launchWithLanguage({ host }));
}

describe('first launch', () => {
  it('suggests English when the phone has no supported language', async () => {
    await renderApp(await launchServices(createFakeAdapters({ languageCodes: ['nl', 'sv'] })));

    expect(getButton('Suggested')).toHaveTextContent(/English/);
  });

  it('uses the first supported language of the phone', async () => {
    await renderApp(await launchServices(createFakeAdapters({ languageCodes: ['nl', 'de'] })));

    expect(getButton('English')).toHaveTextContent(/Englisch/);
  });
});

describe('with no cached catalogue', () => {
  it('shows a skeleton while it loads', async () => {
    await renderWithCatalogueFault(faults.noResponse);

    expect(screen.getByRole('progressbar', { name: 'Loading the site list' })).toBeVisible();
  });

  it('asks the visitor to connect when it fails', async () => {
    await renderWithCatalogueFault(faults.connectionReset);

    expect(screen.getByText('Connect once to load the site list')).toBeVisible();
  });

  it('suggests signing in when the Wi-Fi returns HTML', async () => {
    await renderWithCatalogueFault(faults.captivePortal);

    expect(screen.getByText(/need a sign-in/)).toBeVisible();
  });

  it('loads on Retry', async () => {
    const app = await renderWithCatalogueFault(faults.connectionReset);
    app.adapters.host.clearFaults();

    await pressButton('Retry');

    expect(getButton('Tulum')).toBeVisible();
  });
});

describe('after an offline launch', () => {
  async function launchOffline() {
    const app = await launchWithPack();
    const adapters = createRelaunchAdapters(app.adapters);
    adapters.network.setOnline(false);
    adapters.host.publishPack('coba', 'en');
    adapters.host.clearRequestLog();
    return launchServices(adapters);
  }

  it('refreshes the list on reconnect', async () => {
    const app = await renderApp(await launchOffline());

    await act(async () => app.adapters.network.setOnline(true));

    expect(screen.getAllByText('Available')).toHaveLength(2);
  });

  it('makes no request on a reconnect during a tour', async () => {
    const app = await launchOffline();
    await app.services.tour.startTour(SITE_ID);

    app.adapters.network.setOnline(true);
    await flushPromises();

    expect(app.adapters.host.requestedUrls).toEqual([]);
  });
});

describe('with a cached catalogue', () => {
  it('lists the sites while the server never answers', async () => {
    const app = await launchWithLanguage();
    app.adapters.host.addFault(/./, faults.noResponse);

    await renderApp(await relaunchServices(app));

    expect(getButton('Tulum')).toBeVisible();
  });

  it('says when the phone is offline', async () => {
    const app = await renderApp(await launchWithLanguage());

    await act(async () => app.adapters.network.setOnline(false));

    expect(screen.getByText(/You’re offline/)).toBeVisible();
  });

  it('shows a newly published site after a pull to refresh', async () => {
    const app = await renderApp(await launchWithLanguage());
    app.adapters.host.publishPack('coba', 'en');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await act(flushPromises);

    expect(screen.getAllByText('Available')).toHaveLength(2);
  });

  it('shows the download state on the card', async () => {
    await renderApp(await launchWithPack());

    expect(getButton('Tulum')).toHaveTextContent(/Ready offline · 12 MB/);
  });

  it('opens a sheet for a site that is coming soon', async () => {
    await renderApp(await launchWithLanguage());

    await pressButton('Uxmal');

    expect(screen.getByText('Description of Uxmal')).toBeVisible();
  });
});

describe('after process death during a tour', () => {
  const renderAfterProcessDeath = async () =>
    renderApp(await relaunchServices(await launchWithTour()));

  it('tracks nothing by itself', async () => {
    const app = await renderAfterProcessDeath();

    expect(app.adapters.location.isTracking()).toBe(false);
  });

  it('tracks again on Continue tour', async () => {
    const app = await renderAfterProcessDeath();

    await pressButton('Continue tour');

    expect(app.adapters.location.isTracking()).toBe(true);
  });

  it('removes the offer on Close', async () => {
    await renderAfterProcessDeath();

    await pressButton('Close');

    expect(screen.queryByText('Continue tour')).toBeNull();
  });
});
