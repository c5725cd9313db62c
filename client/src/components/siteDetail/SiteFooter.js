import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStartTour } from '../../hooks/useStartTour';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, shadows, spacing } from '../../theme';
import { FontScaleLimit } from '../common/AppText';
import { Button } from '../common/Button';
import { sitePropType, tourPropType } from '../common/propTypes';
import { MiniPlayer } from '../player/MiniPlayer';
import { DownloadControls } from './DownloadControls';

/** The fixed panel of Site Detail. Start tour is enabled whenever any pack is installed. */
export function SiteFooter({ site, tour }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const startTour = useStartTour();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <FontScaleLimit>
        <MiniPlayer />
        <DownloadControls site={site} tour={tour} />
        <Button
          icon="walk"
          label={t('siteDetail.startTour')}
          disabled={tour === null}
          onPress={() => startTour(site.id)}
        />
      </FontScaleLimit>
    </View>
  );
}

SiteFooter.propTypes = { site: sitePropType.isRequired, tour: tourPropType };

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.footer,
  },
});
