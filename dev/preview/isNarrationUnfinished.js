/** Returns true while the player holds a narration that has yet to end. */
export function isNarrationUnfinished({ status }) {
  return ['loading', 'playing', 'paused'].includes(status);
}
