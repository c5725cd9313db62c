import { findUnreadableText } from '../spokenText.js';
import { requireVoiceFile } from './requireVoiceFile.js';

// X-SAMPA writes some vowels as digits.
const PHONEME_TAG = /<phoneme [^>]*\/>/g;

export const pico = {
  findUnreadableText: (spokenText, languageCode) =>
    findUnreadableText(spokenText.replace(PHONEME_TAG, ' '), languageCode),

  verifyVoice: (voice) => requireVoiceFile(`/usr/share/pico/lang/${voice.name}_ta.bin`),

  writeSpeech({ spokenText, voice, wavPath }, { runProcess }) {
    runProcess('pico2wave', ['-l', voice.name, '-w', wavPath, '--', spokenText]);
  },
};
