import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { isNarrationUnfinished } from '../../domain/playback';
import { usePlaybackStore, useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { colors } from '../../theme';
import { Icon } from '../common/Icon';
import { tourPropType } from '../common/propTypes';
import { GuidanceCard } from './GuidanceCard';
import { NextStationCard } from './NextStationCard';
import { TourSummarySheet } from './TourSummarySheet';

/**
 * The summary opens after the final station, and again once every station is visited. It waits
 * for an unfinished narration, so it also returns after each missed station that is played from it.
 */
function useSummaryVisibility({ isComplete }) {
  const isFocused = useIsFocused();
  const finishCount = useTourStore((state) => state.finalStationFinishCount);
  const hasUnfinishedNarration = usePlaybackStore(isNarrationUnfinished);
  const stage = `${isComplete}/${finishCount}`;
  // A tour that starts with every station visited has not just ended.
  const [dismissedStage, setDismissedStage] = useState(stage);
  const [isRequested, setIsRequested] = useState(false);

  const opensAutomatically =
    (isComplete || finishCount > 0) && !hasUnfinishedNarration && stage !== dismissedStage;

  function closeSummary() {
    setIsRequested(false);
    setDismissedStage(stage);
  }

  return {
    isOpen: isFocused && (opensAutomatically || isRequested),
    openSummary: () => setIsRequested(true),
    closeSummary,
  };
}

/** The next station, or the end of the tour with its summary. Other props go to NextStationCard. */
export function TourGuidance({ tour, ...nextStationProps }) {
  const { t } = useTranslation();
  const visitedStations = useVisitedStations(tour);
  const unvisitedStations = tour.stations.filter((station) => !visitedStations.includes(station));
  const isComplete = unvisitedStations.length === 0;
  const { isOpen, openSummary, closeSummary } = useSummaryVisibility({ isComplete });
  return (
    <>
      {isComplete ? (
        <GuidanceCard
          tone="success"
          icon={<Icon name="checkmark-done" size={26} color={colors.success} />}
          overline={t('tourMap.summary.allVisited')}
          title={t('tourMap.summary.open')}
          onPress={openSummary}
        >
          <Icon name="chevron-forward" color={colors.textSecondary} />
        </GuidanceCard>
      ) : (
        <NextStationCard tour={tour} unvisitedStations={unvisitedStations} {...nextStationProps} />
      )}
      {isOpen && (
        <TourSummarySheet
          tour={tour}
          unvisitedStations={unvisitedStations}
          onClose={closeSummary}
        />
      )}
    </>
  );
}

TourGuidance.propTypes = { tour: tourPropType.isRequired };
