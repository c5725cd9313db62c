import { useEffect, useState } from 'react';

import { useServices } from './useServices';
import { usePlaybackStore } from './useStores';

function getSoundStatus({ sampleStatus, hasStarted }) {
  if (sampleStatus === null) return hasStarted ? 'played' : 'untested';
  return sampleStatus === 'error' || sampleStatus === 'paused' ? 'failed' : 'playing';
}

/** Plays the sample of `tour`. `status` is 'untested', 'playing', 'played' or 'failed'. */
export function useSoundCheck(tour) {
  const { playback } = useServices();
  const sampleStatus = usePlaybackStore(({ mode, status }) => (mode === 'sample' ? status : null));
  const [hasStarted, setHasStarted] = useState(false);

  useEffect(() => () => playback.stopSample(), [playback]);

  function playSample() {
    playback.playSample(tour);
    setHasStarted(true);
  }

  return { status: getSoundStatus({ sampleStatus, hasStarted }), playSample };
}
