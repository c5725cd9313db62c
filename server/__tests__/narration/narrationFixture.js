import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { runSynthesizeCommand } from '../../src/narration/runSynthesizeCommand.js';
import { countSamples } from '../../src/narration/samples.js';

const ENCODED_AUDIO_PATH = path.join(__dirname, 'ten-seconds.m4a');
const STATION_TEXT = {
  title: 'Title',
  background: 'Background',
  architecture: 'Architecture',
  significance: 'Significance',
  facts: ['Fact'],
};

// Every sentence decodes as one second of sound between two seconds of silence.
const SENTENCE_SAMPLES = new Float32Array(countSamples(3)).fill(
  0.5,
  countSamples(1),
  countSamples(2),
);

function createFakePrograms(spokenTexts) {
  return {
    'RHVoice-test': (commandArguments, { input }) => {
      spokenTexts.push(input);
      writeFileSync(commandArguments.at(-1), '');
    },
    sox: () => ({ stdout: Buffer.from(SENTENCE_SAMPLES.buffer) }),
    ffmpeg: (commandArguments) => {
      const outputPath = commandArguments.at(-1);
      if (outputPath !== '-') copyFileSync(ENCODED_AUDIO_PATH, outputPath);
      return { stderr: 'Integrated loudness:\n    I:         -23.0 LUFS\n' };
    },
  };
}

/** Returns a temporary content directory and a way to run the command on it with fake programs. */
export function createNarrationFixture() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'sacbe-narration-test-'));
  const audioDirectory = path.join(rootDirectory, 'content/tulum/en/audio');
  const spokenTexts = [];
  const outputLines = [];
  const programs = createFakePrograms(spokenTexts);
  const context = {
    contentDirectory: path.join(rootDirectory, 'content'),
    temporaryDirectory: rootDirectory,
    environment: {
      RHVOICE_DATA_PATH: rootDirectory,
      RHVOICE_POLISH_DATA_PATH: path.join(rootDirectory, 'polish'),
    },
    runProcess: (command, ...parameters) => programs[command](...parameters),
    log: (line) => outputLines.push(line.trim().replace(/ +/g, ' ')),
  };

  function writeFile(relativePath, text) {
    const filePath = path.join(rootDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
    return filePath;
  }

  writeFile('voices/clb/voice.info', '');
  return {
    audioDirectory,
    outputLines,
    programs,
    spokenTexts,
    writeFile,
    writeNarration: (narration, { site = 'tulum', lang = 'en', station = 'wall' } = {}) =>
      writeFile(
        `content/${site}/${lang}/stations/${station}.yaml`,
        stringify({ ...STATION_TEXT, narration }),
      ),
    writePronunciations: (pronunciations) =>
      writeFile('content/tulum/en/pronunciation.yaml', stringify(pronunciations)),
    runCommand: (...commandArguments) => runSynthesizeCommand(commandArguments, context),
    listAudioFiles: () => (existsSync(audioDirectory) ? readdirSync(audioDirectory).sort() : []),
    readMetadata: () => JSON.parse(readFileSync(path.join(audioDirectory, 'wall.json'), 'utf8')),
    removeFiles: () => rmSync(rootDirectory, { recursive: true }),
  };
}
