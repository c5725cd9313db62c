import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText, FontScaleLimit } from '../common/AppText';
import { sitePropType } from '../common/propTypes';
import { SitePhoto } from './SitePhoto';

/** The half-width card of a site that has no pack yet. */
export function ComingSoonCard({ site, onPress }) {
  const { t } = useTranslation();
  return (
    <AppPressable onPress={onPress}>
      <SitePhoto uri={site.coverUri} style={styles.cover} />
      <FontScaleLimit>
        <AppText variant="bodyStrong">{site.name}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('sites.comingSoon')}
        </AppText>
      </FontScaleLimit>
    </AppPressable>
  );
}

ComingSoonCard.propTypes = { site: sitePropType.isRequired, onPress: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: 4 / 3,
    marginBottom: spacing.sm,
    borderRadius: radii.button,
  },
});
