import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { isAutoPlayEnabled } from '../../domain/tourState';
import { useServices } from '../../hooks/useServices';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { colors, shadows, sizes, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { tourPropType } from '../common/propTypes';
import { Toggle } from '../common/Toggle';

// A narrower bar has room for the two counts, but not for words.
const MIN_WIDE_BAR_WIDTH = 360;
// Four controls share one row, so, as in a native navigation bar, the text does not scale.
const MAX_FONT_SCALE = 1;

function AutoPlayToggle() {
  const { t } = useTranslation();
  const { tour: tourController } = useServices();
  const isOn = useTourStore(isAutoPlayEnabled);
  const isDenied = useTourStore((state) => state.locationAccess === 'denied');
  return (
    <Toggle
      label={t('settings.autoPlay')}
      isOn={isOn}
      disabled={isDenied}
      style={[styles.toggle, isDenied && styles.disabled]}
      onPress={tourController.toggleAutoPlay}
    >
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        numberOfLines={2}
        style={styles.toggleCaption}
      >
        {t('tourMap.autoPlayShort')}
      </AppText>
    </Toggle>
  );
}

/** Back, the site's name and progress, the auto-play switch and the station list button. */
export function TopBar({ tour }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useSafeAreaFrame().width >= MIN_WIDE_BAR_WIDTH;
  const counts = { visited: useVisitedStations(tour).length, total: tour.stations.length };
  return (
    <View style={styles.bar}>
      <BackButton style={shadows.floating} />
      <View style={styles.summary}>
        <View style={styles.text}>
          {isWide && (
            <AppText
              role="heading"
              variant="bodyStrong"
              lang={tour.lang}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.siteName}
            >
              {tour.siteName}
            </AppText>
          )}
          <AppText
            variant="label"
            color={colors.textSecondary}
            aria-label={t('sites.visitedCount', counts)}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {isWide ? t('sites.visitedCount', counts) : `${counts.visited}/${counts.total}`}
          </AppText>
        </View>
        <AutoPlayToggle />
      </View>
      <IconButton
        icon="list"
        label={t('tourMap.stationList')}
        style={shadows.floating}
        onPress={() => navigation.navigate('StationList', { siteId: tour.siteId })}
      />
    </View>
  );
}

TopBar.propTypes = { tour: tourPropType.isRequired };

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, pointerEvents: 'box-none' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  text: { flex: 1 },
  siteName: { lineHeight: 20 },
  toggle: { gap: spacing.xs },
  toggleCaption: { maxWidth: 68, textAlign: 'right' },
  disabled: { opacity: 0.6 },
});
