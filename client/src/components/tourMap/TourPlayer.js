import { isAutoPlayEnabled } from '../../domain/tourState';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { MiniPlayer } from '../player/MiniPlayer';

const selectCanTrigger = (state) =>
  isAutoPlayEnabled(state) && ['pending', 'granted'].includes(state.locationAccess);

/** The mini player, whose idle message says how the next narration starts. */
export function TourPlayer() {
  const { t } = useTranslation();
  const canTrigger = useTourStore(selectCanTrigger);
  return (
    <MiniPlayer idleMessage={t(canTrigger ? 'tourMap.idle.autoPlay' : 'tourMap.idle.manual')} />
  );
}
