import { useState } from 'react';

import { useServices } from './useServices';

/** Returns true when the build has a base map and the tour started online. */
export function useIsBaseMapAvailable() {
  const { BaseMap, stores } = useServices();
  // Read once: the tour store resets while Tour Map is still animating away.
  const [wasOnlineAtStart] = useState(stores.tour.getState().wasOnlineAtStart);
  return BaseMap !== null && wasOnlineAtStart;
}
