/**
 * A browser rejects play() when a pause or a track change follows before the first sample, and
 * expo-audio leaves that promise unhandled. On a phone the same sequence is not an error.
 */
export function ignoreInterruptedPlay() {
  window.addEventListener('unhandledrejection', (event) => {
    const { reason } = event;
    if (reason?.name === 'AbortError' && reason.message.includes('play()')) event.preventDefault();
  });
}
