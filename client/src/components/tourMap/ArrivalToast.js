import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { useServices } from '../../hooks/useServices';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ANIMATION_DURATION_MS, colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { stationPropType } from '../common/propTypes';

const TOAST_DURATION_MS = 10_000;
const ENTERING_ANIMATION = FadeInUp.duration(ANIMATION_DURATION_MS);

function TimedToast({ station }) {
  const { t } = useTranslation();
  const { tour: tourController } = useServices();
  const [hasExpired, setHasExpired] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasExpired(true), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (hasExpired) return null;
  return (
    <Animated.View testID="arrival-toast" entering={ENTERING_ANIMATION} style={styles.toast}>
      <View style={styles.text}>
        <AppText variant="captionStrong" color={colors.onPrimary} numberOfLines={3}>
          {t('tourMap.arrival.title', { title: station.title })}
        </AppText>
        <AppText variant="caption" color={colors.onPrimarySecondary}>
          {t('tourMap.arrival.queued')}
        </AppText>
      </View>
      <Button
        variant="text"
        label={t('player.playNow')}
        style={styles.button}
        onPress={tourController.playQueuedStation}
      />
    </Animated.View>
  );
}

TimedToast.propTypes = { station: stationPropType.isRequired };

/** Offers "Play now" for a few seconds each time a station is queued. */
export function ArrivalToast() {
  const queuedStation = useTourStore((state) => state.queuedStation);
  return queuedStation && <TimedToast key={queuedStation.id} station={queuedStation} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  text: { flex: 1 },
  button: { maxWidth: '45%', paddingHorizontal: spacing.md, backgroundColor: colors.surface },
});
