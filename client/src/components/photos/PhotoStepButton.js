import PropTypes from 'prop-types';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common/IconButton';
import { photoPropType } from './propTypes';

const DIRECTIONS = {
  previous: { offset: -1, icon: 'chevron-back' },
  next: { offset: 1, icon: 'chevron-forward' },
};

/** The alternative to a swipe. Renders nothing for a single photo. */
export function PhotoStepButton({ direction, photos, photoIndex, onSelect }) {
  const { t } = useTranslation();
  if (photos.length === 1) return null;

  const { offset, icon } = DIRECTIONS[direction];
  const targetIndex = photoIndex + offset;
  const isDisabled = photos[targetIndex] === undefined;

  function selectPhoto() {
    onSelect(targetIndex);
    const position = t('photos.position', { number: targetIndex + 1, total: photos.length });
    AccessibilityInfo.announceForAccessibility(photos[targetIndex].caption || position);
  }

  return (
    <IconButton
      icon={icon}
      variant="plain"
      label={t(`photos.${direction}`)}
      disabled={isDisabled}
      style={[isDisabled && styles.disabledButton]}
      onPress={selectPhoto}
    />
  );
}

PhotoStepButton.propTypes = {
  direction: PropTypes.oneOf(Object.keys(DIRECTIONS)).isRequired,
  photos: PropTypes.arrayOf(photoPropType).isRequired,
  photoIndex: PropTypes.number.isRequired,
  onSelect: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  disabledButton: { opacity: 0.3 },
});
