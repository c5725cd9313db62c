import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { Banner } from '../common/Banner';
import { tourPropType } from '../common/propTypes';
import { ResetVisitsSheet } from '../settings/ResetVisitsSheet';

/** Offers a reset when a tour starts with every station visited, as it does after Play all. */
export function ResetVisitsBanner({ tour }) {
  const { t } = useTranslation();
  const { visits } = useServices();
  const isComplete = useVisitedStations(tour).length === tour.stations.length;
  const [isOffered, setIsOffered] = useState(isComplete);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isOffered) return null;

  function resetVisits() {
    setIsOffered(false);
    visits.resetSiteVisits(tour.siteId);
  }

  return (
    <>
      <Banner
        tone="primary"
        icon="refresh"
        message={t('readiness.visits.some', { count: tour.stations.length })}
        actions={[
          { label: t('settings.resetVisited'), onPress: () => setIsConfirming(true) },
          { label: t('tourMap.notNow'), onPress: () => setIsOffered(false) },
        ]}
      />
      {isConfirming && (
        <ResetVisitsSheet onConfirm={resetVisits} onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}

ResetVisitsBanner.propTypes = { tour: tourPropType.isRequired };
