import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileCheck } from '../../hooks/useFileCheck';
import { useLocationCheck } from '../../hooks/useLocationCheck';
import { useLocationSettingsActions } from '../../hooks/useLocationSettingsActions';
import { useServices } from '../../hooks/useServices';
import { useSoundCheck } from '../../hooks/useSoundCheck';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { tourPropType } from '../common/propTypes';
import { PackMaintenanceButton } from '../downloads/PackMaintenanceButton';
import { TransferStatus } from '../downloads/TransferStatus';
import { ResetVisitsSheet } from '../settings/ResetVisitsSheet';
import { CheckCard } from './CheckCard';

/** The four checks to pass before a visit: files, location, sound and visit state. */
export function ReadinessChecklist({ tour }) {
  const { t } = useTranslation();
  const { visits } = useServices();
  const settingsActions = useLocationSettingsActions();
  const files = useFileCheck(tour);
  const location = useLocationCheck();
  const sound = useSoundCheck(tour);
  const visitedCount = useVisitedStations(tour).length;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const hasPassed = {
    files: files.status === 'complete',
    location: location.status === 'granted',
    sound: sound.status === 'played',
    visits: visitedCount === 0,
  };
  const locationActions = {
    undetermined: { label: t('readiness.location.allow'), onPress: location.requestAccess },
    ...settingsActions,
  };

  return (
    <View style={styles.list}>
      {Object.values(hasPassed).every(Boolean) ? (
        <Banner
          tone="success"
          icon="checkmark-circle"
          title={t('readiness.readyTitle')}
          message={t('readiness.readyMessage')}
        />
      ) : (
        <AppText color={colors.textSecondary}>{t('readiness.introduction')}</AppText>
      )}
      <CheckCard
        icon="download-outline"
        title={t('readiness.files.title')}
        message={t(`readiness.files.${files.status}`)}
        hasPassed={hasPassed.files}
      >
        {files.download.transfer && <TransferStatus transfer={files.download.transfer} />}
        <PackMaintenanceButton download={files.download} />
      </CheckCard>
      <CheckCard
        icon="navigate-outline"
        title={t('readiness.location.title')}
        message={t(`readiness.location.${location.status}`)}
        hasPassed={hasPassed.location}
      >
        {!hasPassed.location && (
          <Button variant="secondary" {...locationActions[location.status]} />
        )}
      </CheckCard>
      <CheckCard
        icon="volume-high-outline"
        title={t('readiness.sound.title')}
        message={t(`readiness.sound.${sound.status}`)}
        hasPassed={hasPassed.sound}
      >
        <Button
          variant="secondary"
          icon="play"
          label={t(hasPassed.sound ? 'readiness.sound.replay' : 'readiness.sound.play')}
          disabled={sound.status === 'playing'}
          onPress={sound.playSample}
        />
      </CheckCard>
      <CheckCard
        icon="refresh"
        title={t('readiness.visits.title')}
        message={
          hasPassed.visits
            ? t('readiness.visits.none')
            : t('readiness.visits.some', { count: visitedCount })
        }
        hasPassed={hasPassed.visits}
      >
        {!hasPassed.visits && (
          <Button
            variant="secondary"
            label={t('settings.resetVisited')}
            onPress={() => setIsConfirmingReset(true)}
          />
        )}
      </CheckCard>
      {isConfirmingReset && (
        <ResetVisitsSheet
          onConfirm={() => visits.resetSiteVisits(tour.siteId)}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </View>
  );
}

ReadinessChecklist.propTypes = { tour: tourPropType.isRequired };

const styles = StyleSheet.create({ list: { gap: spacing.md } });
