import { NarrationError } from '../NarrationError.js';
import { findUnreadableText } from '../spokenText.js';
import { requireVoiceFile } from './requireVoiceFile.js';

const DICTIONARY_PATH = '/var/lib/mecab/dic/open-jtalk/naist-jdic';
const VOICE_PATH = '/usr/share/hts-voice/nitech-jp-atr503-m001/nitech_jp_atr503_m001.htsvoice';
// Leaves headroom in the engine's 16-bit output.
const GAIN_DB = '-6';
// open_jtalk drops the rest of a longer line without an error.
const MAX_SENTENCE_BYTES = 1022;

export const openJtalk = {
  findUnreadableText,

  verifyVoice() {
    requireVoiceFile(DICTIONARY_PATH);
    requireVoiceFile(VOICE_PATH);
  },

  writeSpeech({ spokenText, wavPath }, { runProcess }) {
    if (Buffer.byteLength(spokenText) > MAX_SENTENCE_BYTES) {
      throw new NarrationError(
        `Expected one sentence of at most ${MAX_SENTENCE_BYTES} bytes a line: "${spokenText}"`,
      );
    }
    const engineArguments = ['-x', DICTIONARY_PATH, '-m', VOICE_PATH, '-g', GAIN_DB];
    runProcess('open_jtalk', [...engineArguments, '-ow', wavPath], { input: spokenText });
  },
};
