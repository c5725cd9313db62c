import { importRecording } from './importRecording.js';
import { formatPinyin } from './mandarin/transcribe.js';
import { parseOptions, USAGE } from './parseOptions.js';
import { planSynthesis } from './planSynthesis.js';
import { readTracks } from './readTracks.js';
import { renderTrack } from './renderTrack.js';
import { readDurationSec } from './trackFiles.js';

const getPackName = (track) => `${track.siteId}/${track.languageCode}`;
const getTrackName = (track) => `${getPackName(track)}/${track.stationId}`;

function formatRow(name, durationSec, note) {
  return `${name.padEnd(36)} ${durationSec.toFixed(1).padStart(7)} s  ${note}`;
}

function printSpokenText(track, { log }) {
  log(`${getTrackName(track)} (${track.status})`);
  for (const { spokenText } of track.sentences) {
    log(`  ${spokenText}`);
    if (track.voice.engine === 'mandarin') log(`    ${formatPinyin(spokenText)}`);
  }
}

function importTrack(track, options, context) {
  const source = { recordingPath: options.import, cuesPath: options.cues, credit: options.credit };
  importRecording(track, source, context);
  context.log(formatRow(getTrackName(track), readDurationSec(track.audioPath), 'imported'));
}

function synthesizePack(packName, tracks, context) {
  let totalSec = 0;
  for (const track of tracks) {
    const isChanged = track.status === 'changed';
    if (isChanged) renderTrack(track, context);
    const durationSec = readDurationSec(track.audioPath);
    totalSec += durationSec;
    context.log(formatRow(getTrackName(track), durationSec, isChanged ? 'rendered' : track.status));
  }
  const summary = `${(totalSec / 60).toFixed(1)} min, trackCount=${tracks.length}`;
  context.log(formatRow(`${packName} total`, totalSec, summary));
}

/**
 * Runs `content:synthesize` with `commandArguments`. `context`, which the whole renderer shares, is
 * `{ contentDirectory, temporaryDirectory, environment, runProcess, log }`.
 */
export function runSynthesizeCommand(commandArguments, context) {
  const options = parseOptions(commandArguments);
  if (options.help) {
    context.log(USAGE);
    return;
  }

  const tracks = readTracks(context.contentDirectory, options);
  if (options.import) {
    importTrack(tracks[0], options, context);
    return;
  }

  const plannedTracks = planSynthesis(tracks, context);
  if (options['dry-run']) {
    plannedTracks.forEach((track) => printSpokenText(track, context));
    return;
  }
  for (const packName of new Set(plannedTracks.map(getPackName))) {
    const packTracks = plannedTracks.filter((track) => getPackName(track) === packName);
    synthesizePack(packName, packTracks, context);
  }
}
