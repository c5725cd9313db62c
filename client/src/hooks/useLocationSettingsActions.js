import { useServices } from './useServices';
import { useTranslation } from './useTranslation';

/** Returns, by location access, the `{ label, onPress }` that opens the settings that correct it. */
export function useLocationSettingsActions() {
  const { t } = useTranslation();
  const { device } = useServices();
  const label = t('common.openSettings');
  return {
    denied: { label, onPress: device.openAppSettings },
    approximate: { label, onPress: device.openAppSettings },
    services_off: { label, onPress: device.openLocationSettings },
  };
}
