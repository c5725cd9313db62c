import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import { flushPromises } from '../../../test/support/flushPromises';

function createTrack(title) {
  return {
    uri: `file:///documents/${title}.m4a`,
    metadata: { title, artist: 'Tulum', artworkUri: `file:///documents/${title}.jpg` },
  };
}

export const CASTLE_TRACK = createTrack('Castle');
export const TEMPLE_TRACK = createTrack('Temple');
export const MISSING_TRACK = createTrack('Missing');
export const TOUR_METADATA = createTrack('Tour').metadata;

/** Returns the real audio adapter on a mock device that holds two 100 s tracks. */
export async function setUpAudio() {
  const device = installNativeMocks();
  const { audio, fileSystem } = device.createAdapters();
  await fileSystem.writeText('Castle.m4a', 'audio');
  await fileSystem.writeText('Temple.m4a', 'audio');
  const statuses = [];
  audio.subscribe((status) => statuses.push(status));
  await flushPromises();

  const [narrationPlayer, triggerSoundPlayer] = device.audio.players;
  return { audio, device, statuses, narrationPlayer, triggerSoundPlayer };
}

/** Loads and plays `track`, then waits for the resulting events. */
export async function playTrack(audio, track) {
  await audio.loadTrack(track);
  await audio.play();
  await flushPromises();
}

/** Like setUpAudio, with CASTLE_TRACK playing from the start. */
export async function setUpPlayingAudio() {
  const context = await setUpAudio();
  await playTrack(context.audio, CASTLE_TRACK);
  return context;
}
