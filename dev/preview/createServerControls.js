const SLOW_LINK = { bitsPerSecond: 1_600_000, latencyMs: 300 };
const UNLIMITED_LINK = {};

/** Creates the controls that act on the development server. The panel shows a failed request. */
export function createServerControls({ services, previewStores }) {
  /** Resolves to whether the server accepted the request. */
  async function sendControlRequest(method, path, body) {
    try {
      const response = await fetch(new URL(path, services.config.catalogueUrl), {
        method,
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`HTTP ${response.status}`);
      return true;
    } catch (error) {
      previewStores.panel.setState({ statusMessage: `${method} ${path} failed: ${error.message}` });
      return false;
    }
  }

  async function setNetworkSlow(isNetworkSlow) {
    if (await sendControlRequest('PUT', '/dev/link', isNetworkSlow ? SLOW_LINK : UNLIMITED_LINK)) {
      previewStores.device.setState({ isNetworkSlow });
    }
  }

  async function publishUpdate() {
    if (await sendControlRequest('POST', '/dev/update', {})) {
      previewStores.panel.setState({ statusMessage: 'Every pack has a new version.' });
      await services.catalogue.refreshCatalogue();
    }
  }

  // The server loses this setting when it restarts.
  if (previewStores.device.getState().isNetworkSlow) setNetworkSlow(true);

  return { setNetworkSlow, publishUpdate };
}
