import { isAutoPlayEnabled } from '../../domain/tourState';
import { useReachedStationIndex } from '../../hooks/useReachedStationIndex';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { tourPropType } from '../common/propTypes';
import { MiniPlayer } from '../player/MiniPlayer';

const selectCanTrigger = (state) =>
  isAutoPlayEnabled(state) && ['pending', 'granted'].includes(state.locationAccess);

/**
 * The mini player, whose idle message says how the next narration starts. It names the route's
 * next station, because the nearest one can lie behind a wall.
 */
export function TourPlayer({ tour }) {
  const { t } = useTranslation();
  const canTrigger = useTourStore(selectCanTrigger);
  const reachedIndex = useReachedStationIndex(tour);
  const nextStation = reachedIndex >= 0 ? tour.stations[reachedIndex + 1] : undefined;
  const walkMessage = nextStation
    ? t('tourMap.idle.route', { number: nextStation.order })
    : t('tourMap.idle.autoPlay');
  return <MiniPlayer idleMessage={canTrigger ? walkMessage : t('tourMap.idle.manual')} />;
}

TourPlayer.propTypes = { tour: tourPropType.isRequired };
