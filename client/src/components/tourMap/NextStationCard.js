import { computeDistanceM } from '@sacbe/pack-format';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { findNextStation, getOnSiteFix } from '../../domain/tourGuidance';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ANIMATION_DURATION_MS, colors } from '../../theme';
import { computeBearingDeg, getCompassPoint } from '../../utils/bearing';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { stationPropType, tourPropType } from '../common/propTypes';
import { sharedValuePropType } from '../map/propTypes';
import { GuidanceCard } from './GuidanceCard';

// Nearer than this, GPS error dominates the bearing.
const MIN_BEARING_DISTANCE_M = 6;

/** Points along `bearingDeg` from where the phone faces, or north-up with no compass reading. */
function CompassArrow({ bearingDeg, headingDeg }) {
  const smoothHeadingDeg = useDerivedValue(() =>
    withTiming(headingDeg.get() ?? 0, { duration: ANIMATION_DURATION_MS }),
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${Math.round(bearingDeg - smoothHeadingDeg.get())}deg` }],
  }));
  return (
    <Animated.View testID="compass-arrow" style={rotationStyle}>
      <Icon name="arrow-up" size={26} />
    </Animated.View>
  );
}

CompassArrow.propTypes = {
  bearingDeg: PropTypes.number.isRequired,
  headingDeg: sharedValuePropType.isRequired,
};

/**
 * The distance and direction to the next station. A press frames it together with the visitor, or
 * selects it while there is no fix on the site.
 */
export function NextStationCard({ tour, unvisitedStations, headingDeg, onFrame, onSelectStation }) {
  const { t, formatDistance } = useTranslation();
  const locationFix = useTourStore((state) => state.latestFix);
  const station = findNextStation({ unvisitedStations, bounds: tour.bounds, locationFix });

  function showStation() {
    if (getOnSiteFix(tour.bounds, locationFix)) onFrame([locationFix, station]);
    else onSelectStation(station.id);
  }

  const cardProps = {
    testID: 'next-station',
    tone: 'primary',
    overline: t('tourMap.nextStation.title'),
    title: `${station.order} · ${station.title}`,
    lang: tour.lang,
    accessibilityHint: t('tourMap.nextStation.hint'),
    onPress: showStation,
  };
  if (locationFix === null) {
    return (
      <GuidanceCard {...cardProps} icon={<Icon name="location" size={24} />}>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </GuidanceCard>
    );
  }

  const distanceM = computeDistanceM(locationFix, station);
  if (distanceM < MIN_BEARING_DISTANCE_M) {
    return (
      <GuidanceCard {...cardProps} icon={<Icon name="flag" size={24} />}>
        <AppText variant="captionStrong" color={colors.success} maxFontSizeMultiplier={1}>
          {t('tourMap.nextStation.arrived')}
        </AppText>
      </GuidanceCard>
    );
  }

  const bearingDeg = computeBearingDeg(locationFix, station);
  return (
    <GuidanceCard
      {...cardProps}
      icon={<CompassArrow bearingDeg={bearingDeg} headingDeg={headingDeg} />}
    >
      <View style={styles.distance}>
        <AppText variant="title" maxFontSizeMultiplier={1}>
          {formatDistance(distanceM)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1}>
          {t(`tourMap.compassPoints.${getCompassPoint(bearingDeg)}`)}
        </AppText>
      </View>
    </GuidanceCard>
  );
}

NextStationCard.propTypes = {
  tour: tourPropType.isRequired,
  unvisitedStations: PropTypes.arrayOf(stationPropType).isRequired,
  headingDeg: sharedValuePropType.isRequired,
  onFrame: PropTypes.func.isRequired,
  onSelectStation: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ distance: { alignItems: 'flex-end' } });
