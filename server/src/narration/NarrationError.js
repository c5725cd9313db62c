/** A failure that the editor can correct. The command prints its message without a stack trace. */
export class NarrationError extends Error {
  name = 'NarrationError';
}
