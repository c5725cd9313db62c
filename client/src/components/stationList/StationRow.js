import { useNavigation } from '@react-navigation/native';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { isNarrationUnfinished } from '../../domain/playback';
import { useServices } from '../../hooks/useServices';
import { useStationStatus } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { useIsStationVisited } from '../../hooks/useVisitedStations';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Photo } from '../common/Photo';
import { tourStationPropTypes } from '../common/propTypes';
import { StationRowDetails } from './StationRowDetails';

const THUMBNAIL_SIZE = 60;
// At a font scale of 1. Text that gets less width wraps to below the thumbnail.
const MIN_TEXT_WIDTH = 120;

/** A row that opens Station Detail, beside a button that plays the station without leaving. */
export function StationRow({ tour, station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playback } = useServices();
  const { status, isActive } = useStationStatus(station);
  const isVisited = useIsStationVisited(tour, station);
  const { id: stationId, order, title, photos } = station;
  return (
    <View style={[styles.row, isNarrationUnfinished({ status }) && styles.currentRow]}>
      <AppPressable
        accessibilityLanguage={tour.lang}
        style={styles.summary}
        onPress={() => navigation.navigate('StationDetail', { siteId: tour.siteId, stationId })}
      >
        <View>
          <Photo uri={photos[0].uri} style={styles.thumbnail} />
          {isVisited && (
            <View style={styles.visitedBadge}>
              <Icon name="checkmark-sharp" size={16} color={colors.onPrimary} />
            </View>
          )}
        </View>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * PixelRatio.getFontScale() }]}>
          <AppText variant="bodyStrong" lang={tour.lang}>
            {order} · {title}
          </AppText>
          <StationRowDetails tour={tour} station={station} isVisited={isVisited} />
        </View>
      </AppPressable>
      <IconButton
        icon={isActive ? 'pause' : 'play'}
        variant={isActive ? 'filled' : 'tinted'}
        label={t(isActive ? 'stationList.pause' : 'stationList.play', { title })}
        onPress={() => playback.toggleStation(tour, station)}
      />
    </View>
  );
}

StationRow.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.button },
  visitedBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  // Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
  text: { flexGrow: 1, maxWidth: '100%' },
});
