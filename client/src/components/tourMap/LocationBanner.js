import { computeDistanceM } from '@sacbe/pack-format';
import { useState } from 'react';

import { getLocationProblem } from '../../domain/tourGuidance';
import { useIsFixOverdue } from '../../hooks/useIsFixOverdue';
import { useLocationSettingsActions } from '../../hooks/useLocationSettingsActions';
import { useServices } from '../../hooks/useServices';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { tourPropType } from '../common/propTypes';

function OffSiteBanner({ tour }) {
  const { t, formatDistance } = useTranslation();
  // The first station is at the entrance. The selector runs once more after the fix is cleared.
  const distance = useTourStore(
    ({ latestFix }) => latestFix && formatDistance(computeDistanceM(latestFix, tour.stations[0])),
  );
  return (
    <Banner tone="neutral" icon="walk" message={t('tourMap.location.offSite', { distance })} />
  );
}

OffSiteBanner.propTypes = { tour: tourPropType.isRequired };

/** Explains why the location is missing or unusable, with the action that fixes it. */
export function LocationBanner({ tour }) {
  const { t } = useTranslation();
  const { tour: tourController } = useServices();
  const settingsActions = useLocationSettingsActions();
  const isFixOverdue = useIsFixOverdue();
  const problem = useTourStore((state) =>
    getLocationProblem({ ...state, isFixOverdue }, tour.bounds),
  );
  const [dismissedProblem, setDismissedProblem] = useState(null);

  if (problem === null || problem === dismissedProblem) return null;
  if (problem === 'off_site') return <OffSiteBanner tour={tour} />;
  if (problem === 'waiting') {
    return <Banner tone="neutral" icon="locate" message={t('tourMap.location.waiting')} />;
  }
  if (problem === 'weak_signal') {
    return <Banner icon="warning-outline" message={t('tourMap.location.weakSignal')} />;
  }

  const actionsByProblem = {
    ...settingsActions,
    unavailable: { label: t('common.retry'), onPress: tourController.requestTracking },
  };
  return (
    <Banner
      icon="location-outline"
      title={t(`tourMap.location.${problem}.title`)}
      message={t(`tourMap.location.${problem}.message`)}
      actions={[
        actionsByProblem[problem],
        { label: t('tourMap.notNow'), onPress: () => setDismissedProblem(problem) },
      ]}
    />
  );
}

LocationBanner.propTypes = { tour: tourPropType.isRequired };
