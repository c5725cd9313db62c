import { classifyError } from './classifyError';

/** Creates the service that keeps the cached catalogue current. */
export function createCatalogueService({ adapters, stores, catalogueClient }) {
  let pendingRefresh = null;

  async function requestCatalogue() {
    stores.catalogueRequest.setState({ isLoading: true, errorCode: null });
    let errorCode = null;
    try {
      const catalogue = await catalogueClient.fetchCatalogue();
      const fetchedAt = adapters.clock.getNowMs();
      await stores.catalogue.setState({ catalogue: { ...catalogue, fetchedAt } });
    } catch (error) {
      errorCode = await classifyError(error, adapters.network);
    }
    pendingRefresh = null;
    stores.catalogueRequest.setState({ isLoading: false, errorCode });
  }

  /** Replaces the cache with a valid response. Concurrent calls share a request. Never rejects. */
  function refreshCatalogue() {
    pendingRefresh ??= requestCatalogue();
    return pendingRefresh;
  }

  /** Repeats a failed refresh. A tour makes no request, so the retry waits for a later call. */
  function retryFailedRefresh() {
    const hasFailed = stores.catalogueRequest.getState().errorCode !== null;
    if (hasFailed && stores.tour.getState().activeTour === null) refreshCatalogue();
  }

  /** Returns the cached catalogue's entry for a pack, or undefined. */
  function findPack(siteId, lang) {
    const { catalogue } = stores.catalogue.getState();
    return catalogue?.sites.find((site) => site.id === siteId)?.packs[lang];
  }

  return { refreshCatalogue, retryFailedRefresh, findPack };
}
