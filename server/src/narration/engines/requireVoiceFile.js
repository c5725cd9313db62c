import { existsSync } from 'node:fs';

import { NarrationError } from '../NarrationError.js';

/** Throws a NarrationError when the voice data at `filePath` is not installed. */
export function requireVoiceFile(filePath) {
  if (!existsSync(filePath)) {
    throw new NarrationError(`${filePath}: voice data not found; see docs/narration.md`);
  }
}
