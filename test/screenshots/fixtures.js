import path from 'node:path';

import { test as e2eTest } from '../e2e/support/fixtures';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Reanimated and image fades signal no completion to the page.
const ANIMATION_DELAY_MS = 900;

export const test = e2eTest.extend({
  /** Adds `captureScreen(name)`, which writes screenshots/<project>/<name>.png. */
  async app({ app, page }, provide, { project }) {
    async function captureScreen(name) {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`) });
    }

    await provide({ ...app, captureScreen });
  },
});
