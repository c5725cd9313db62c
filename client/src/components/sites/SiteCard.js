import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSiteDownload } from '../../hooks/usePackDownload';
import { useTour } from '../../hooks/useTour';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { sitePropType } from '../common/propTypes';
import { DownloadStateChip } from '../downloads/DownloadStateChip';
import { SitePhoto } from './SitePhoto';

function SiteDownloadChip({ site }) {
  const { t, lang } = useTranslation();
  const download = useSiteDownload(site);
  const tour = useTour(site.id);
  const language = t(`languageNamesInSentence.${lang}`);
  if (download.lang === null) {
    return <Chip icon="language" tone="warning" label={t('sites.otherLanguagesOnly')} />;
  }
  if (tour && download.state === 'none') {
    return (
      <Chip icon="language" tone="warning" label={t('download.downloadLanguage', { language })} />
    );
  }
  return <DownloadStateChip download={download} />;
}

SiteDownloadChip.propTypes = { site: sitePropType.isRequired };

/** The card of an available site, which opens Site Detail. */
export function SiteCard({ site }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppPressable
      style={styles.card}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    >
      <SitePhoto uri={site.coverUri} style={styles.cover} />
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="title">{site.name}</AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {site.tagline}
            </AppText>
          </View>
          <Icon name="chevron-forward" />
        </View>
        <View style={styles.chips}>
          {site.stationCount > 0 && (
            <Chip
              icon="headset-outline"
              label={t('sites.stationCount', { count: site.stationCount })}
            />
          )}
          <SiteDownloadChip site={site} />
        </View>
      </View>
      <Chip tone="success" label={t('sites.available')} style={styles.badge} />
    </AppPressable>
  );
}

SiteCard.propTypes = { site: sitePropType.isRequired };

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  cover: { width: '100%', aspectRatio: 3 / 2 },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
  },
  body: { gap: spacing.md, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
