import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildContent } from '@sacbe/server';

import { expect, test as baseTest } from './support/fixtures';

const SITE_DIRECTORIES = ['content/tulum', 'dev/fixtures/content/sample-ruins'];
const SAMPLE_STATIONS = [
  { id: 'gate', order: 1 },
  { id: 'plaza', order: 2 },
  { id: 'temple', order: 3 },
];

const test = baseTest.extend({
  /** Tulum with the fixture site's directory copied beside it. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  async outputDirectory({}, provide, { config }) {
    const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'sacbe-second-site-'));
    const contentDirectory = path.join(temporaryDirectory, 'content');
    const outputDirectory = path.join(temporaryDirectory, 'dist');
    for (const directory of SITE_DIRECTORIES) {
      const sourceDirectory = path.join(path.dirname(config.configFile), directory);
      const siteDirectory = path.join(contentDirectory, path.basename(directory));
      await cp(sourceDirectory, siteDirectory, { recursive: true });
    }
    await buildContent({ contentDirectory, outputDirectory });
    await provide(outputDirectory);
    await rm(temporaryDirectory, { recursive: true });
  },
});

test('a site added from content files alone can be toured', async ({ app, devControls }) => {
  await app.openSites();
  await expect(app.getButton(/ Available$/)).toHaveText([/Tulum/, /Sample Ruins/]);
  await app.pressSiteCard('Sample Ruins');
  await app.startDownload();
  await expect(app.getText('Ready offline')).toBeVisible();
  await app.disconnectNetwork();
  await app.startTour();

  // Each track lasts a few seconds, so it plays to its end.
  for (const station of SAMPLE_STATIONS) {
    await devControls.jumpToStation(station.id);
    await app.expectVisited(station);
  }

  await expect(app.getText(/^You visited 3 stations/)).toBeVisible();
});
