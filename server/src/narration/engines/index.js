import { mandarin } from './mandarin.js';
import { openJtalk } from './openJtalk.js';
import { pico } from './pico.js';
import { rhvoice } from './rhvoice.js';

/**
 * The speech engines, by `voice.engine`. Each has:
 * - `findUnreadableText(spokenText, languageCode)`, which returns the parts it would misread;
 * - `verifyVoice(voice, context)`, which throws when the voice is missing or not licensed;
 * - `writeSpeech({ spokenText, voice, wavPath }, context)`, which renders one sentence.
 */
export const ENGINES = { mandarin, openJtalk, pico, rhvoice };
