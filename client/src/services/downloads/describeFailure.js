import { computeRequiredBytes } from '../../domain/transferRules';
import { classifyError } from './classifyError';

// A native download reports a full disk like any other I/O error.
const IO_ERROR_CODES = ['network', 'write_failed'];
const DISK_FULL_PATTERN = /ENOSPC|no space left/i;

/** Returns the `{ code, message, requiredBytes? }` to record for a transfer that threw `error`. */
export async function describeFailure({ error, remainingBytes, adapters }) {
  const { message, requiredBytes } = error;
  const code = await classifyError(error, adapters.network);
  // Android overstates the free space and iOS translates its messages, so both are checked.
  const isDiskFull =
    IO_ERROR_CODES.includes(code) &&
    (DISK_FULL_PATTERN.test(message) || adapters.fileSystem.getFreeSpaceBytes() < remainingBytes);
  if (!isDiskFull) return { code, message, requiredBytes };
  return {
    code: 'insufficient_storage',
    message,
    requiredBytes: computeRequiredBytes(remainingBytes),
  };
}
