import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../hooks/useTranslation';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';
import { LinkRow, RowGroup } from '../common/ListRow';
import { tourStationPropTypes } from '../common/propTypes';
import { Section } from '../common/Section';
import { SourceList } from '../common/SourceList';

const TEXT_FIELDS = ['background', 'architecture', 'significance'];

/** The station's text sections, sources and link to Feedback. An empty section is omitted. */
export function StationSections({ tour, station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sources = tour.sources.filter(({ id }) => station.sourceIds.includes(id));
  return (
    <>
      {TEXT_FIELDS.filter((field) => station[field] !== '').map((field) => (
        <Section key={field} title={t(`station.sections.${field}`)}>
          <AppText lang={tour.lang}>{station[field]}</AppText>
        </Section>
      ))}
      {station.facts.length > 0 && (
        <Section title={t('station.sections.facts')}>
          <BulletList items={station.facts} lang={tour.lang} />
        </Section>
      )}
      <RowGroup>
        {sources.length > 0 && <SourceList sources={sources} />}
        <LinkRow
          icon="chatbubble-ellipses-outline"
          title={t('feedback.title')}
          subtitle={t('station.feedbackHint')}
          onPress={() =>
            navigation.navigate('Feedback', { siteId: tour.siteId, stationId: station.id })
          }
        />
      </RowGroup>
    </>
  );
}

StationSections.propTypes = tourStationPropTypes;
