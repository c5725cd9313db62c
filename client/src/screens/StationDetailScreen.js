import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { HeroScreen } from '../components/common/HeroScreen';
import { TitleBlock } from '../components/common/TitleBlock';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { PhotoCarousel } from '../components/photos/PhotoCarousel';
import { PlayPauseButton } from '../components/player/PlayPauseButton';
import { StationFooter } from '../components/player/StationFooter';
import { AdjacentStationButtons } from '../components/stationDetail/AdjacentStationButtons';
import { StationPlayer } from '../components/stationDetail/StationPlayer';
import { StationSections } from '../components/stationDetail/StationSections';
import { VisitedButton } from '../components/stationDetail/VisitedButton';
import { useFollowPlayer } from '../hooks/useFollowPlayer';
import { useRouteStation } from '../hooks/useRouteStation';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/stationDetailStyles';
import { sizes } from '../theme';

/** Route params: `siteId` and `stationId`. */
export function StationDetailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tour, station } = useRouteStation();
  useFollowPlayer();
  if (station === null) return <UnavailableSite />;

  function openPhoto(photoIndex) {
    navigation.navigate('PhotoViewer', { siteId: tour.siteId, stationId: station.id, photoIndex });
  }

  // The key resets the scroll position and the carousel for another station or pack. The footer
  // is outside it, so that Previous and Next keep screen reader focus.
  return (
    <View style={styles.screen}>
      <HeroScreen
        key={`${tour.directory}/${station.id}`}
        title={station.title}
        titleLang={tour.lang}
        hero={
          <PhotoCarousel
            photos={station.photos}
            fallbackCaption={tour.siteName}
            lang={tour.lang}
            onOpen={openPhoto}
          />
        }
        headerAction={<PlayPauseButton tour={tour} station={station} size={sizes.touchTarget} />}
      >
        <View style={styles.summary}>
          <View>
            <TitleBlock
              overline={t('station.position', {
                number: station.order,
                total: tour.stations.length,
              })}
              title={station.title}
              lang={tour.lang}
            />
            <StationPlayer tour={tour} station={station} />
          </View>
          <VisitedButton tour={tour} station={station} />
        </View>
        <StationSections tour={tour} station={station} />
      </HeroScreen>
      <StationFooter station={station}>
        <AdjacentStationButtons tour={tour} station={station} />
      </StationFooter>
    </View>
  );
}
