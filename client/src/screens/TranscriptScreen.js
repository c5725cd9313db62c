import { ScrollView, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { TitleBlock } from '../components/common/TitleBlock';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { StationFooter } from '../components/player/StationFooter';
import { VisitedButton } from '../components/stationDetail/VisitedButton';
import { CompactControls } from '../components/transcript/CompactControls';
import { TimedTranscript } from '../components/transcript/TimedTranscript';
import { useFollowPlayer } from '../hooks/useFollowPlayer';
import { useRouteStation } from '../hooks/useRouteStation';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/transcriptStyles';
import { colors } from '../theme';

/** Route params: `siteId` and `stationId`. */
export function TranscriptScreen() {
  const { t } = useTranslation();
  const { tour, station } = useRouteStation();
  useFollowPlayer();
  if (station === null) return <UnavailableSite />;

  const hasCues = station.transcript.length > 0;
  const header = (
    <View style={styles.header}>
      <TitleBlock
        overline={t('player.stationNumber', { number: station.order })}
        title={station.title}
        lang={tour.lang}
      />
      {hasCues && (
        <AppText variant="caption" color={colors.textSecondary}>
          {t('transcript.seekHint')}
        </AppText>
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <VisitedButton tour={tour} station={station} />
    </View>
  );

  return (
    <Screen>
      <View style={styles.titleBar}>
        <ScreenHeader title={t('transcript.title')} />
      </View>
      {hasCues ? (
        <TimedTranscript
          key={station.id}
          tour={tour}
          station={station}
          header={header}
          footer={footer}
        />
      ) : (
        <ScrollView key={station.id}>
          {header}
          <View style={styles.narration}>
            {station.narration === '' ? (
              <AppText color={colors.textSecondary}>{t('transcript.unavailable')}</AppText>
            ) : (
              <AppText lang={tour.lang}>{station.narration}</AppText>
            )}
          </View>
          {footer}
        </ScrollView>
      )}
      <StationFooter station={station}>
        <CompactControls tour={tour} station={station} />
      </StationFooter>
    </Screen>
  );
}
