import { test as baseTest, expect } from '@playwright/test';

import { createDevServer } from '../../../dev/server/createDevServer';
import { readBuiltPack } from '../../../server/__tests__/support/readBuiltPack';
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
  /** The language that `app` selects. */
  lang: ['en', { option: true }],

  /** Query parameters for the preview's URL. */
  previewQuery: [{}, { option: true }],

  /** The built content that `server` hosts. */
  outputDirectory: process.env.CONTENT_OUTPUT_DIRECTORY,

  /** This test's own development server: its controls, its URLs, `block()` and `unblock()`. */
  async server({ context, outputDirectory }, provide) {
    const server = createDevServer({ outputDirectory });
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

  /** The `tour.json` of Tulum's built pack for `lang`. */
  async tour({ outputDirectory, lang }, provide) {
    await provide(readBuiltPack(outputDirectory, 'tulum', lang).tour);
  },

  /** The stations of `tour` in order, each with its `title`. */
  async stations({ tour, lang }, provide) {
    await provide(tour.stations.map((station) => ({ ...station, title: station.titles[lang] })));
  },

  async app({ page, server, devControls, lang, previewQuery, tour }, provide) {
    await provide(createAppDriver({ page, server, devControls, lang, previewQuery, tour }));
  },
});

export { expect };
