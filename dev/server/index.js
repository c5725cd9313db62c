import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildContent, reportContentError } from '@sacbe/server';

import { SERVER_PORT } from '../processes.js';
import { createDevServer } from './createDevServer.js';

const { values: options } = parseArgs({
  options: {
    fixture: { type: 'boolean' },
    port: { type: 'string', default: String(SERVER_PORT) },
  },
});

const resolveFromRoot = (relativePath) => path.join(import.meta.dirname, '../..', relativePath);
const contentDirectory = resolveFromRoot(options.fixture ? 'dev/fixtures/content' : 'content');
const outputDirectory = resolveFromRoot(options.fixture ? 'dev/fixtures/dist' : 'server/dist');

try {
  await buildContent({ contentDirectory, outputDirectory });
  const server = createDevServer({ outputDirectory });
  // With no host it listens on every interface, so that a phone on the same network connects.
  const { port } = await server.listen({ port: Number(options.port) });
  console.log(`Development server: http://localhost:${port}/catalogue.json`);
} catch (error) {
  reportContentError(error);
}
