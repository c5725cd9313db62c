import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { NarrationError } from '../NarrationError.js';
import { findUnreadableText } from '../spokenText.js';
import { requireVoiceFile } from './requireVoiceFile.js';

const SYSTEM_DATA_PATH = '/usr/share/RHVoice';

function getDataPath(voice, environment) {
  return environment[voice.dataPathVariable ?? 'RHVOICE_DATA_PATH'] ?? SYSTEM_DATA_PATH;
}

function verifyLicense(voice, licensePath) {
  if (existsSync(licensePath) && readFileSync(licensePath).includes(voice.requiredLicense)) return;
  throw new NarrationError(
    `${licensePath}: expected ${voice.requiredLicense}, since earlier releases of ` +
      `voice=${voice.name} forbid commercial use; set ${voice.dataPathVariable} as ` +
      'docs/narration.md describes',
  );
}

// RHVoice-test substitutes another voice for a missing one and still exits with status 0.
function verifyVoice(voice, { environment }) {
  const voiceDirectory = path.join(getDataPath(voice, environment), 'voices', voice.name);
  if (voice.requiredLicense) verifyLicense(voice, path.join(voiceDirectory, 'LICENSE'));
  requireVoiceFile(path.join(voiceDirectory, 'voice.info'));
}

function writeSpeech({ spokenText, voice, wavPath }, context) {
  const { environment, runProcess, temporaryDirectory } = context;
  writeFileSync(path.join(temporaryDirectory, 'RHVoice.conf'), 'stress_marker=+\n');
  runProcess(
    'RHVoice-test',
    ['-p', voice.name, '-q', 'max', '-r', String(voice.ratePercent), '-o', wavPath],
    {
      input: spokenText,
      env: {
        ...environment,
        RHVOICE_CONFIG_PATH: temporaryDirectory,
        RHVOICE_DATA_PATH: getDataPath(voice, environment),
      },
    },
  );
}

export const rhvoice = { findUnreadableText, verifyVoice, writeSpeech };
