import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/** Announces each arrival at a station to screen readers. */
export function useArrivalAnnouncement() {
  const { t } = useTranslation();
  const { stores } = useServices();

  useEffect(
    () =>
      stores.tour.subscribe(({ arrivalStation }, previousState) => {
        if (arrivalStation === null || arrivalStation === previousState.arrivalStation) return;
        AccessibilityInfo.announceForAccessibility(
          t('tourMap.arrival.title', { title: arrivalStation.title }),
        );
      }),
    [stores, t],
  );
}
