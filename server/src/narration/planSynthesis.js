import { existsSync } from 'node:fs';

import { computeJsonSha256 } from '../content/computeJsonSha256.js';
import { assertNoProblems } from '../content/ContentError.js';
import { hashNarration, splitNarration } from '../content/narrationText.js';
import { ENGINES } from './engines/index.js';
import { NarrationError } from './NarrationError.js';
import { applyPronunciations } from './spokenText.js';
import { readTrackMetadata } from './trackFiles.js';
import { VOICES } from './voices.js';

// Increment after a code change that alters the audio, to re-render every synthesized track.
const RENDERER_VERSION = 1;

function getTrackStatus(track, { narrationHash, synthesisHash }) {
  const metadata = readTrackMetadata(track);
  const hasAudio = existsSync(track.audioPath);
  if (metadata?.origin !== 'recording') {
    return hasAudio && metadata?.synthesisHash === synthesisHash ? 'unchanged' : 'changed';
  }
  if (!hasAudio) {
    throw new NarrationError(
      `${track.audioPath}: recording not found; import it again or delete ${track.audioMetadataPath}`,
    );
  }
  return metadata.narrationHash === narrationHash ? 'recording' : 'stale recording';
}

function planTrack(track) {
  const { languageCode, narration, pronunciations } = track;
  const voice = VOICES[languageCode];
  const sentences = splitNarration(narration).map((sentence) => ({
    ...sentence,
    spokenText: applyPronunciations(sentence.text, pronunciations, languageCode),
  }));
  const hashes = {
    narrationHash: hashNarration(narration),
    synthesisHash: computeJsonSha256([RENDERER_VERSION, voice, sentences]),
  };
  return { ...track, voice, sentences, hashes, status: getTrackStatus(track, hashes) };
}

function findTextProblems({ languageCode, sentences, textPath, voice }) {
  return sentences.flatMap(({ spokenText }) =>
    ENGINES[voice.engine].findUnreadableText(spokenText, languageCode).map((text) => ({
      file: textPath,
      field: 'narration',
      message: `"${text}" needs a spoken form in pronunciation.yaml (spokenText="${spokenText}")`,
    })),
  );
}

/**
 * Returns `tracks` with their `voice`, `sentences`, `hashes` and `status`: 'changed' (to be
 * rendered), 'unchanged', 'recording' or 'stale recording'. Throws when a changed track's voice is
 * unavailable, or with every piece of text that an engine would misread.
 */
export function planSynthesis(tracks, context) {
  const plannedTracks = tracks.map(planTrack);
  const changedTracks = plannedTracks.filter((track) => track.status === 'changed');
  for (const voice of new Set(changedTracks.map((track) => track.voice))) {
    ENGINES[voice.engine].verifyVoice(voice, context);
  }
  assertNoProblems(changedTracks.flatMap(findTextProblems));
  return plannedTracks;
}
