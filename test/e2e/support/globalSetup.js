import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { buildContent } from '@sacbe/server';

import { PREVIEW_URL } from '../../../dev/processes';
import { getLaunchOptions } from './browser';

const COLD_BUNDLE_TIMEOUT_MS = 600_000;

/** Metro compiles on the first request, which would otherwise use up the first test's timeout. */
async function compilePreview() {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    page.setDefaultTimeout(COLD_BUNDLE_TIMEOUT_MS);
    const [response] = await Promise.all([
      page.waitForResponse(/\.bundle\?/),
      page.goto(PREVIEW_URL),
    ]);
    if (!response.ok()) {
      const errorResponse = await page.request.get(response.url());
      throw new Error(`Metro cannot bundle the preview: ${(await errorResponse.json()).message}`);
    }
  } finally {
    await browser.close();
  }
}

/** Builds the content for this run alone, so that a running `npm run dev` keeps its own files. */
export default async function setUpTests({ configFile }) {
  await compilePreview();
  const contentDirectory = path.join(path.dirname(configFile), 'content');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'sacbe-e2e-'));
  await buildContent({ contentDirectory, outputDirectory });
  process.env.CONTENT_OUTPUT_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}
