import { joinSyllables } from '../mandarin/joinSyllables.js';
import { applyPitchContour } from '../mandarin/pitchContour.js';
import { hasRecording, RECORDINGS_DIRECTORY } from '../mandarin/syllableRecordings.js';
import { READING_TAG, transcribeMandarin } from '../mandarin/transcribe.js';
import { runSox, SOX_RAW_STREAM } from '../samples.js';
import { findUnreadableText } from '../spokenText.js';
import { requireVoiceFile } from './requireVoiceFile.js';

/** Concatenates recorded syllables, then imposes the tones with Praat. */
export const mandarin = {
  findUnreadableText(spokenText, languageCode) {
    const foreignText = findUnreadableText(spokenText.replace(READING_TAG, ' '), languageCode);
    if (foreignText.length > 0) return foreignText;
    return transcribeMandarin(spokenText)
      .filter((token) => !hasRecording(token))
      .map((token) => token.syllable);
  },

  verifyVoice: () => requireVoiceFile(RECORDINGS_DIRECTORY),

  writeSpeech({ spokenText, wavPath }, context) {
    const { samples, intervals } = joinSyllables(transcribeMandarin(spokenText), context);
    runSox([...SOX_RAW_STREAM, wavPath], context, samples);
    applyPitchContour(wavPath, intervals, context);
  },
};
