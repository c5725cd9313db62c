import { faults } from '../../../test/fakes/fakeFaults';
import { createContent } from '../../../test/fakes/fakeFileContent';
import { createHarness, launchHarness, TIMEOUT_MS } from '../downloads/downloadHarness';

jest.useFakeTimers();

let harness;

const getCatalogue = () => harness.stores.catalogue.getState().catalogue;
const getRequestStatus = () => harness.stores.catalogueRequest.getState();

async function refreshWithFault(fault) {
  const removeFault = harness.host.addFault(/catalogue/, fault);
  const refresh = harness.catalogue.refreshCatalogue();
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  await refresh;
  removeFault();
}

beforeEach(async () => {
  harness = await launchHarness();
});

describe('at launch', () => {
  it('loads the seven sites', () => {
    expect(getCatalogue().sites).toHaveLength(7);
  });

  it('shows the cached catalogue while the host never answers', async () => {
    const expectedCatalogue = getCatalogue();
    harness.host.addFault(/catalogue/, faults.noResponse);

    await harness.launch();

    expect(getCatalogue()).toEqual(expectedCatalogue);
  });

  it('refreshes the cached catalogue', async () => {
    harness.host.publishPack('coba', 'en');

    await harness.launch();

    expect(getCatalogue().sites.find((site) => site.id === 'coba').status).toBe('available');
  });

  it('reports offline when there is no connection', async () => {
    harness = createHarness();
    harness.network.setOnline(false);

    await harness.launch();

    expect(getRequestStatus()).toEqual({ isLoading: false, errorCode: 'offline' });
  });

  it('stores the connectivity of the device', async () => {
    harness.network.setOnline(false);

    await harness.launch();

    expect(harness.stores.device.getState().isOnline).toBe(false);
  });
});

const sendUndeclaredSize = () => ({
  status: 200,
  content: createContent(
    JSON.stringify({ version: 1, sites: [], padding: '图'.repeat(1_700_000) }),
    0,
  ),
});

describe.each([
  ['an HTML page', faults.captivePortal, 'captive_portal'],
  ['an HTML redirect', faults.createBody('\uFEFF\n<META HTTP-EQUIV="refresh">'), 'captive_portal'],
  ['status 500', faults.createStatus(500), 'http_error'],
  ['a connection reset', faults.connectionReset, 'network'],
  ['no response for 15 s', faults.noResponse, 'timeout'],
  ['truncated JSON', faults.shortFile, 'invalid_format'],
  ['JSON of another shape', faults.createBody('{"error":"maintenance"}'), 'invalid_format'],
  ['only invalid sites', faults.createBody('{"version":2,"sites":[{}]}'), 'invalid_format'],
  ['over 5 MB without a Content-Length', sendUndeclaredSize, 'invalid_format'],
])('a refresh that gets %s', (_description, fault, expectedCode) => {
  it('keeps the cache', async () => {
    const expectedCatalogue = getCatalogue();

    await refreshWithFault(fault);

    expect(getCatalogue()).toBe(expectedCatalogue);
  });

  it(`reports ${expectedCode}`, async () => {
    await refreshWithFault(fault);

    expect(getRequestStatus()).toEqual({ isLoading: false, errorCode: expectedCode });
  });
});

describe('a refresh', () => {
  function changeResponse(changes) {
    const { fetch } = harness.network;
    jest
      .spyOn(harness.network, 'fetch')
      .mockImplementation(async (url, init) => ({ ...(await fetch(url, init)), ...changes }));
  }

  it('accepts a response that takes 14 s', async () => {
    await refreshWithFault(faults.createDelay(14_000));

    expect(getRequestStatus().errorCode).toBeNull();
  });

  it('times out when the body never ends', async () => {
    changeResponse({ text: () => new Promise(() => {}) });

    await refreshWithFault(faults.createDelay(10_000));

    expect(getRequestStatus().errorCode).toBe('timeout');
  });

  it('clears the previous error', async () => {
    await refreshWithFault(faults.connectionReset);

    await harness.catalogue.refreshCatalogue();

    expect(getRequestStatus().errorCode).toBeNull();
  });

  it('shares one request between concurrent calls', async () => {
    harness.host.clearRequestLog();

    await Promise.all([harness.catalogue.refreshCatalogue(), harness.catalogue.refreshCatalogue()]);

    expect(harness.host.requestedUrls).toHaveLength(1);
  });

  it.each([
    ['sends no cookie', { credentials: 'omit' }],
    ['bypasses the HTTP caches', { headers: { 'Cache-Control': 'no-cache' } }],
  ])('%s', async (_description, expectedOptions) => {
    const fetch = jest.spyOn(harness.network, 'fetch');

    await harness.catalogue.refreshCatalogue();

    expect(fetch.mock.calls[0][1]).toMatchObject(expectedOptions);
  });

  it('resolves relative URLs against the target of a redirect', async () => {
    changeResponse({ redirected: true, url: 'https://cdn.example/v2/catalogue.json' });

    await harness.catalogue.refreshCatalogue();

    expect(getCatalogue().sites[0].coverImage).toBe(
      'https://cdn.example/v2/tulum/images/cover.webp',
    );
  });

  it.each([{ id: '../coba' }, { id: '__proto__' }, { id: 'tulum' }, { status: 'closed' }])(
    'skips only the site with %j',
    async (changes) => {
      await refreshWithFault(
        faults.createJsonEdit(({ sites }) => Object.assign(sites[2], changes)),
      );

      expect(getCatalogue().sites).toHaveLength(6);
    },
  );

  it.each([
    ['field', (site) => Object.assign(site, { ticketPrice: 100 })],
    ['language', (site) => Object.assign(site.packs, { yua: { format: 2 } })],
  ])('ignores an unknown %s', async (_description, editSite) => {
    const expectedSites = getCatalogue().sites;

    await refreshWithFault(faults.createJsonEdit(({ sites }) => editSite(sites[0])));

    expect(getCatalogue().sites).toEqual(expectedSites);
  });
});
