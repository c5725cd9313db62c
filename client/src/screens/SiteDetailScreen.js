import { useNavigation, useRoute } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { BulletList } from '../components/common/BulletList';
import { HeroScreen } from '../components/common/HeroScreen';
import { LinkRow, RowGroup } from '../components/common/ListRow';
import { Section } from '../components/common/Section';
import { TitleBlock } from '../components/common/TitleBlock';
import { UnavailableSite } from '../components/common/UnavailableSite';
import { DeleteSiteButton } from '../components/siteDetail/DeleteSiteButton';
import { SiteFigures } from '../components/siteDetail/SiteFigures';
import { SiteFooter } from '../components/siteDetail/SiteFooter';
import { SitePhoto } from '../components/sites/SitePhoto';
import { useSite } from '../hooks/useSites';
import { useTour } from '../hooks/useTour';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/siteDetailStyles';

export function SiteDetailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { siteId } = useRoute().params;
  const site = useSite(siteId);
  const tour = useTour(siteId);
  if (site === null) return <UnavailableSite />;

  const visitTips = [
    t('siteDetail.batteryTip'),
    ...(tour ? tour.visitTips : [t('siteDetail.downloadTip')]),
  ];
  return (
    <HeroScreen
      title={site.name}
      hero={<SitePhoto uri={site.coverUri} style={styles.cover} />}
      footer={<SiteFooter site={site} tour={tour} />}
    >
      <View style={styles.summary}>
        <TitleBlock overline={site.region} title={site.name} />
        <SiteFigures site={site} />
        {tour && (
          <RowGroup>
            <LinkRow
              icon="checkmark-done"
              title={t('readiness.title')}
              subtitle={t('readiness.hint')}
              onPress={() => navigation.navigate('Readiness', { siteId })}
            />
            <LinkRow
              icon="list"
              title={t('siteDetail.stations')}
              subtitle={t('siteDetail.stationsHint')}
              onPress={() => navigation.navigate('StationList', { siteId })}
            />
          </RowGroup>
        )}
      </View>
      <Section title={t('siteDetail.onThisTour')}>
        {site.previewUris.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.previewStrip}
            contentContainerStyle={styles.previewContent}
          >
            {site.previewUris.map((uri) => (
              <SitePhoto key={uri} uri={uri} style={styles.preview} />
            ))}
          </ScrollView>
        )}
        <AppText>{site.description}</AppText>
      </Section>
      <Section title={t('siteDetail.beforeYouGo')}>
        <BulletList items={visitTips} />
      </Section>
      <DeleteSiteButton site={site} />
    </HeroScreen>
  );
}
