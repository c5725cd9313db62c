import { useRoute } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { PlayAllButton } from '../components/stationList/PlayAllButton';
import { StationRow } from '../components/stationList/StationRow';
import { TourProgress } from '../components/stationList/TourProgress';
import { useTour } from '../hooks/useTour';
import { styles } from '../styles/stationListStyles';
import { spacing } from '../theme';

/** Route params: `siteId`. */
export function StationListScreen() {
  const insets = useSafeAreaInsets();
  const tour = useTour(useRoute().params.siteId);
  if (tour === null) return <UnavailableSite />;

  const bottomInset = Math.max(insets.bottom, spacing.md);
  return (
    <Screen>
      <ScreenHeader>
        <PlayAllButton tour={tour} />
      </ScreenHeader>
      <FlashList
        data={tour.stations}
        keyExtractor={(station) => station.id}
        renderItem={({ item }) => <StationRow tour={tour} station={item} />}
        ListHeaderComponent={<TourProgress tour={tour} />}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      <MiniPlayer style={[styles.miniPlayer, { marginBottom: bottomInset }]} />
    </Screen>
  );
}
