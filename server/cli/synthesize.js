import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { reportContentError } from '../src/content/ContentError.js';
import { NarrationError } from '../src/narration/NarrationError.js';
import { runProcess } from '../src/narration/runProcess.js';
import { runSynthesizeCommand } from '../src/narration/runSynthesizeCommand.js';
import { contentDirectory } from './directories.js';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sacbe-narration-'));
try {
  runSynthesizeCommand(process.argv.slice(2), {
    contentDirectory,
    temporaryDirectory,
    environment: process.env,
    runProcess,
    log: console.log,
  });
} catch (error) {
  if (error instanceof NarrationError) {
    console.error(error.message);
    process.exitCode = 1;
  } else {
    reportContentError(error);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
