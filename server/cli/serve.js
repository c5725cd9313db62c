import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { CATALOGUE_FILE_NAME } from '../src/build/outputFiles.js';
import { createHost } from '../src/host/createHost.js';
import { outputDirectory } from './directories.js';

const DEFAULT_PORT = 4000;

const cataloguePath = path.join(outputDirectory, CATALOGUE_FILE_NAME);
if (!existsSync(cataloguePath)) {
  console.error(`${cataloguePath}: missing file; run \`npm run content:build\` first.`);
  process.exit(1);
}

const port = Number(process.env.PORT ?? DEFAULT_PORT);
const server = createHost({ outputDirectory }).listen(port);
await once(server, 'listening');
console.log(`Serving http://localhost:${server.address().port}/${CATALOGUE_FILE_NAME}`);
