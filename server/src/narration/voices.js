const createPicoVoice = (name) => ({
  engine: 'pico',
  name,
  credit: `SVOX Pico ${name}, © SVOX AG, Apache-2.0`,
});

/**
 * The voice of each language. Every field is part of a track's synthesisHash, so a change here
 * re-renders that language. `credit` follows the copyright file of the voice's Debian package.
 */
export const VOICES = {
  en: {
    engine: 'rhvoice',
    name: 'clb',
    ratePercent: 95,
    credit: 'RHVoice CLB, © Olga Yakovleva, LGPL-2.1-or-later',
  },
  es: createPicoVoice('es-ES'),
  de: createPicoVoice('de-DE'),
  fr: createPicoVoice('fr-FR'),
  it: createPicoVoice('it-IT'),
  pt: {
    engine: 'rhvoice',
    name: 'Leticia-F123',
    ratePercent: 100,
    credit: 'RHVoice Letícia-F123, © Olga Yakovleva, Fernando H. F. Botelho, CC BY-SA 4.0',
  },
  zh: {
    engine: 'mandarin',
    credit: 'gcin-voice, © 羅竺 (Chu Lo), 徵音梅林開發委員會錄音組 (ChionMeilin), CC BY 3.0',
  },
  ja: {
    engine: 'openJtalk',
    credit:
      'HTS Voice NIT ATR503 M001, © Nagoya Institute of Technology, ' +
      'Tokyo Institute of Technology, CC BY 3.0',
  },
  pl: {
    engine: 'rhvoice',
    name: 'natan',
    ratePercent: 100,
    dataPathVariable: 'RHVOICE_POLISH_DATA_PATH',
    // Debian 12 packages an earlier revision of this voice under CC BY-NC-ND.
    requiredLicense: 'CC0 1.0',
    credit: 'RHVoice Natan, Edwin Tarka, Tomasz Bilecki, Zvonimir Stanecic, CC0 1.0',
  },
  ru: {
    engine: 'rhvoice',
    name: 'aleksandr-hq',
    ratePercent: 110,
    credit:
      'RHVoice Aleksandr-hq, © Aleksander Karlov, Artem Plaksin, Sergey Parshakov, ' +
      'Beka Gozalishvili, CC BY-SA 4.0',
  },
};
