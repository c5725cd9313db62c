import { useEffect, useState } from 'react';

import { usePackDownload } from './usePackDownload';
import { useServices } from './useServices';
import { usePlaybackStore } from './useStores';

/** Verifies the files of `tour`. `status` is 'checking', 'complete' or 'damaged'. */
export function useFileCheck({ siteId, lang }) {
  const { downloads } = useServices();
  const download = usePackDownload({ siteId, lang });
  const [isChecking, setIsChecking] = useState(true);

  useEffect(() => {
    downloads.verifyPack(siteId, lang).then(() => setIsChecking(false));
  }, [downloads, siteId, lang]);

  if (isChecking) return { status: 'checking', download };
  return { status: download.isDamaged ? 'damaged' : 'complete', download };
}

/** Reads location access, again on each return from the system settings. Starts no tracking. */
export function useLocationCheck() {
  const { device } = useServices();
  const [status, setStatus] = useState('undetermined');

  useEffect(() => {
    device.getLocationAccess().then(setStatus);
    return device.subscribeToAppState((isForeground) => {
      if (isForeground) device.getLocationAccess().then(setStatus);
    });
  }, [device]);

  return { status, requestAccess: () => device.requestLocationAccess().then(setStatus) };
}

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
