import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { stylePropType } from '../common/propTypes';
import { photoPropType } from './propTypes';

/** One line of text over a photo. Other props go to its AppText. */
export function PhotoBadge({ label, style, ...textProps }) {
  if (label === '') return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="label" color={colors.onPrimary} numberOfLines={1} {...textProps}>
        {label}
      </AppText>
    </View>
  );
}

PhotoBadge.propTypes = { label: PropTypes.string.isRequired, style: stylePropType };

/** The kind of the current photo and, when there are several, its number. */
export function PhotoKindBadge({ photos, photoIndex, style }) {
  const { t } = useTranslation();
  const { kind } = photos[photoIndex];
  const number = photoIndex + 1;
  const total = photos.length;
  const formatLabel = (counter) =>
    [kind && t(`photos.kinds.${kind}`), total > 1 && counter].filter(Boolean).join(' · ');
  return (
    <PhotoBadge
      label={formatLabel(`${number} / ${total}`)}
      aria-label={formatLabel(t('photos.position', { number, total }))}
      style={style}
    />
  );
}

PhotoKindBadge.propTypes = {
  photos: PropTypes.arrayOf(photoPropType).isRequired,
  photoIndex: PropTypes.number.isRequired,
  style: stylePropType,
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
});
