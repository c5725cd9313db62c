import { useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FontScaleLimit } from '../components/common/AppText';
import { tourPropType } from '../components/common/propTypes';
import { Screen } from '../components/common/Screen';
import { StatusBarScrim } from '../components/common/StatusBarScrim';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { ArrivalToast } from '../components/tourMap/ArrivalToast';
import { CameraButtons } from '../components/tourMap/CameraButtons';
import { MapBanners } from '../components/tourMap/MapBanners';
import { MapSurface } from '../components/tourMap/MapSurface';
import { StationPreview } from '../components/tourMap/StationPreview';
import { TopBar } from '../components/tourMap/TopBar';
import { TourGuidance } from '../components/tourMap/TourGuidance';
import { TourPlayer } from '../components/tourMap/TourPlayer';
import { findStation, listStationCoordinates } from '../domain/stations';
import { useArrivalAnnouncement } from '../hooks/useArrivalAnnouncement';
import { useHeading } from '../hooks/useHeading';
import { useMapCamera } from '../hooks/useMapCamera';
import { useTour } from '../hooks/useTour';
import { styles } from '../styles/tourMapStyles';
import { colors, spacing } from '../theme';

function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))];
}

function TourMap({ tour }) {
  const insets = useSafeAreaInsets();
  const [selectedStationId, setSelectedStationId] = useState(null);
  const selectedStation = findStation(tour, selectedStationId);
  const closePreview = useCallback(() => setSelectedStationId(null), []);

  const [top, measureHeader] = useLayoutHeight();
  const [footerHeight, measureFooter] = useLayoutHeight();
  const [previewHeight, measurePreview] = useLayoutHeight();
  const bottom = selectedStation ? previewHeight : footerHeight;
  const mapPadding = useMemo(() => ({ top, bottom }), [top, bottom]);

  const camera = useMapCamera(tour, mapPadding);
  const headingDeg = useHeading();
  useArrivalAnnouncement();

  useEffect(() => {
    camera.setSelection(selectedStation && listStationCoordinates(tour, selectedStation));
  }, [camera, tour, selectedStation]);

  // Overlays stay mounted under the preview, so that a dismissed banner or summary stays dismissed.
  const visibilityStyle = selectedStation && styles.hidden;
  return (
    <Screen>
      <MapSurface
        tour={tour}
        selectedStation={selectedStation}
        camera={camera}
        headingDeg={headingDeg}
        mapPadding={mapPadding}
        onSelectStation={setSelectedStationId}
      />
      <StatusBarScrim color={colors.surface} />
      <FontScaleLimit>
        <View style={[styles.bottomOverlay, visibilityStyle]}>
          <CameraButtons tour={tour} camera={camera} />
          <View
            style={[styles.stack, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
            onLayout={measureFooter}
          >
            <TourGuidance
              tour={tour}
              headingDeg={headingDeg}
              onFrame={camera.frameCoordinates}
              onSelectStation={setSelectedStationId}
            />
            <TourPlayer tour={tour} />
          </View>
        </View>
        <View style={styles.topOverlay}>
          <View
            style={[styles.stack, { paddingTop: insets.top + spacing.sm }]}
            onLayout={measureHeader}
          >
            <TopBar tour={tour} />
            <View style={visibilityStyle}>
              <MapBanners tour={tour} />
            </View>
          </View>
          <ArrivalToast />
        </View>
        {selectedStation && (
          <StationPreview
            tour={tour}
            station={selectedStation}
            onLayout={measurePreview}
            onClose={closePreview}
          />
        )}
      </FontScaleLimit>
    </Screen>
  );
}

TourMap.propTypes = { tour: tourPropType.isRequired };

export function TourMapScreen() {
  const tour = useTour(useRoute().params.siteId);
  return tour ? <TourMap tour={tour} /> : <UnavailableSite />;
}
