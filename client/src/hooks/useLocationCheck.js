import { useEffect, useState } from 'react';

import { useServices } from './useServices';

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
