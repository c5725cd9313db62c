import { useRoute } from '@react-navigation/native';

import { Screen } from '../components/common/Screen';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { PhotoViewer } from '../components/photos/PhotoViewer';
import { useRouteStation } from '../hooks/useRouteStation';
import { styles } from '../styles/photoViewerStyles';

/** Route params: `siteId`, `stationId`, and the `photoIndex` to open at. */
export function PhotoViewerScreen() {
  const { photoIndex } = useRoute().params;
  const { tour, station } = useRouteStation();
  if (!station?.photos[photoIndex]) return <UnavailableSite />;

  // The key resets the viewer after a pack update, which can remove the current photo.
  return (
    <Screen statusBarStyle="light" style={styles.screen}>
      <PhotoViewer
        key={tour.directory}
        photos={station.photos}
        initialIndex={photoIndex}
        lang={tour.lang}
      />
    </Screen>
  );
}
