import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { computeDistanceM } from '@sacbe/pack-format';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices';
import { useStationStatus } from '../../hooks/useStationPlayback';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { ANIMATION_DURATION_MS, colors, spacing } from '../../theme';
import { formatTimecode } from '../../utils/formatTimecode';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { tourStationPropTypes } from '../common/propTypes';
import { SheetPanel } from '../common/SheetPanel';

// The top bar and the preview's text take about this height. The photo and the map share the rest.
const RESERVED_HEIGHT = 380;
const PHOTO_HEIGHT_FRACTION = 0.42;

function PreviewTitle({ tour, station }) {
  const { t, formatDistance } = useTranslation();
  const distance = useTourStore(
    ({ latestFix }) => latestFix && formatDistance(computeDistanceM(latestFix, station)),
  );
  const headingRef = useRef(null);

  // Once the sheet is on screen, a screen reader moves to it from the pin.
  useEffect(() => {
    const focusHeading = () =>
      AccessibilityInfo.sendAccessibilityEvent(headingRef.current, 'focus');
    const timeoutId = setTimeout(focusHeading, ANIMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [station]);

  const details = [
    t('player.stationNumber', { number: station.order }),
    formatTimecode(station.durationSec),
    distance && t('stationList.distance', { distance }),
  ];
  return (
    <View>
      <AppText variant="label" color={colors.primary}>
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AppText ref={headingRef} role="heading" variant="title" lang={tour.lang}>
        {station.title}
      </AppText>
    </View>
  );
}

PreviewTitle.propTypes = tourStationPropTypes;

/** The selected station's sheet, with Play and Open. The map above it stays usable. */
export function StationPreview({ tour, station, onLayout, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playback } = useServices();
  const photoHeight = (useSafeAreaFrame().height - RESERVED_HEIGHT) * PHOTO_HEIGHT_FRACTION;
  const { isActive: isPlaying } = useStationStatus(station);

  // Android's back button closes the preview instead of ending the tour.
  usePreventRemove(true, onClose);

  function toggleNarration() {
    playback.toggleStation(tour, station);
    onClose();
  }

  function openStation() {
    navigation.navigate('StationDetail', { siteId: tour.siteId, stationId: station.id });
    onClose();
  }

  return (
    <SheetPanel
      imageUri={station.photos[0].uri}
      imageHeight={photoHeight}
      onLayout={onLayout}
      onClose={onClose}
    >
      <PreviewTitle tour={tour} station={station} />
      <View style={styles.actions}>
        <Button
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'player.pause' : 'player.play')}
          style={styles.action}
          onPress={toggleNarration}
        />
        <Button
          variant="secondary"
          label={t('tourMap.preview.open')}
          style={styles.action}
          onPress={openStation}
        />
      </View>
    </SheetPanel>
  );
}

StationPreview.propTypes = {
  ...tourStationPropTypes,
  onLayout: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '40%' },
});
