import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { concurrently } from 'concurrently';

import {
  METRO_PORT,
  METRO_PROCESS,
  PREVIEW_PROCESS,
  PREVIEW_URL,
  SERVER_PORT,
} from './processes.js';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const { values: options } = parseArgs({ options: { fixture: { type: 'boolean' } } });
const serverProcess = {
  name: 'server',
  command: `node dev/server/index.js${options.fixture ? ' --fixture' : ''}`,
};

console.log(`
  Browser preview    ${PREVIEW_URL}  (the first load takes about a minute)
  Development build  http://${findLanAddress() ?? 'localhost'}:${METRO_PORT}
  Catalogue          http://localhost:${SERVER_PORT}/catalogue.json

  Ctrl-C stops all three.
`);

const { result } = concurrently([serverProcess, METRO_PROCESS, PREVIEW_PROCESS], {
  killOthersOn: ['failure', 'success'],
  prefixColors: ['auto'],
});

// concurrently has already printed the name and exit code of the process that failed.
result.catch(() => {
  process.exitCode = 1;
});
