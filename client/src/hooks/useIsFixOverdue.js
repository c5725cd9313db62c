import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const FIX_TIMEOUT_MS = 60_000;

/** Returns true once no fix has arrived for a minute. A lost signal emits no event of its own. */
export function useIsFixOverdue() {
  const { stores } = useServices();
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    const startTimeout = () => setTimeout(() => setIsOverdue(true), FIX_TIMEOUT_MS);
    let timeoutId = startTimeout();
    const unsubscribe = stores.tour.subscribe(({ latestFix }, previousState) => {
      if (latestFix === previousState.latestFix) return;
      clearTimeout(timeoutId);
      timeoutId = startTimeout();
      if (isOverdue) setIsOverdue(false);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [stores, isOverdue]);

  return isOverdue;
}
