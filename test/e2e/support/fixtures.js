import { test as baseTest, expect } from '@playwright/test';

import { createDevServer } from '../../../dev/server/createDevServer';
import { readTulumStations } from './content';
import { createAppDriver } from './createAppDriver';

const METRO_RELOAD_SOCKET_PATTERN = /\/(hot|message)$/;

/** Chromium itself logs each failed request, including those that a test makes fail. */
function isServerRequestFailure(message, server) {
  return (
    message.text().startsWith('Failed to load resource') &&
    message.location().url.startsWith(`${server.baseUrl}/`)
  );
}

export const test = baseTest.extend({
  /** The built content that `server` hosts. */
  distDirectory: process.env.E2E_DIST_DIRECTORY,

  /** This test's own development server: its controls, its URLs, `block()` and `unblock()`. */
  async server({ context, distDirectory }, provide) {
    const server = createDevServer({ distDirectory });
    const address = await server.listen();
    const urlPattern = `${address.baseUrl}/**`;
    await provide({
      ...server,
      ...address,
      block: () => context.route(urlPattern, (route) => route.abort('internetdisconnected')),
      unblock: () => context.unroute(urlPattern),
    });
    await server.close();
  },

  /** Fails the test on any console error or uncaught exception. */
  async page({ page, server }, provide) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack || error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !isServerRequestFailure(message, server)) {
        errors.push(message.text());
      }
    });
    // Saving a file during a run would otherwise reload the page.
    await page.routeWebSocket(METRO_RELOAD_SOCKET_PATTERN, () => {});
    await provide(page);
    expect(errors, 'console errors').toEqual([]);
  },

  /** `openApp(query)` loads the preview against `server`, with optional query parameters. */
  async openApp({ page, server }, provide) {
    await provide(async (query) => {
      const parameters = { catalogueUrl: server.catalogueUrl, controls: 'hidden', ...query };
      await page.goto(`/?${new URLSearchParams(parameters)}`);
    });
  },

  /** The page's `window.devControls`, with each method returning a promise. */
  async devControls({ page }, provide) {
    const createRemoteMethod =
      (name) =>
      (...args) =>
        page.evaluate((call) => window.devControls[call.name](...call.args), { name, args });
    // A `then` method would make the proxy look like a promise.
    await provide(
      new Proxy(
        {},
        { get: (_target, name) => (name === 'then' ? undefined : createRemoteMethod(name)) },
      ),
    );
  },

  /** The locators and steps that the journeys share. */
  async app({ page, server, openApp, devControls }, provide) {
    await provide(createAppDriver({ page, server, openApp, devControls }));
  },

  /** Tulum's English stations, in order. */
  async stations({ distDirectory }, provide) {
    await provide(readTulumStations(distDirectory, 'en'));
  },
});

export { expect };
