import { spawnSync } from 'node:child_process';

import { NarrationError } from './NarrationError.js';

/** Runs `command` with `input` on stdin and returns `{ stdout: Buffer, stderr: string }`. */
export function runProcess(command, commandArguments, { input, env } = {}) {
  const result = spawnSync(command, commandArguments, { input, env, maxBuffer: Infinity });
  if (result.error?.code === 'ENOENT') {
    throw new NarrationError(`${command} is not installed; docs/narration.md lists the packages`);
  }
  if (result.status !== 0) {
    const reason = result.status ?? result.signal ?? result.error.code;
    throw new NarrationError(`${command} failed with status=${reason}: ${result.stderr}`);
  }
  return { stdout: result.stdout, stderr: result.stderr.toString() };
}
