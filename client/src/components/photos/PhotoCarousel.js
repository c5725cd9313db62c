import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppText, FontScaleLimit } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Photo } from '../common/Photo';
import { PhotoBadge, PhotoKindBadge } from './PhotoBadge';
import { PhotoStepButton } from './PhotoStepButton';
import { photoPropType } from './propTypes';
import { usePhotoPager } from './usePhotoPager';

// Constant, so that a swipe moves nothing below it. It fits two lines at the limited font scale.
export const CAPTION_BAR_HEIGHT = 56;

/** Swipeable photos for the `hero` of a HeroScreen. A tap calls `onOpen(photoIndex)`. */
export function PhotoCarousel({ photos, fallbackCaption, lang, onOpen }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { photoIndex, showPhoto, swipeGesture, stripStyle } = usePhotoPager({
    photoCount: photos.length,
    initialIndex: 0,
    pageWidth: frame.width,
  });
  const { caption, credit } = photos[photoIndex];
  const stepProps = { photos, photoIndex, variant: 'tinted', onSelect: showPhoto };
  const openPhoto = () => onOpen(photoIndex);
  const gesture = Gesture.Race(
    // The left margin is left to the iOS back swipe.
    swipeGesture.hitSlop({ left: -spacing.screen }).withTestId('carousel-swipe'),
    Gesture.Tap()
      .maxDistance(spacing.sm)
      .runOnJS(true)
      .onStart(openPhoto)
      .withTestId('carousel-tap'),
  );

  return (
    <View style={styles.carousel}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.viewport}>
          <Animated.View style={[styles.strip, stripStyle]}>
            {photos.map(({ uri }, index) => (
              <Photo key={index} uri={uri} style={{ width: frame.width }} />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <IconButton
        icon="expand"
        variant="floating"
        label={t('photos.open')}
        style={[styles.openButton, { top: insets.top + spacing.md }]}
        onPress={openPhoto}
      />
      <FontScaleLimit>
        <View style={styles.badges}>
          <PhotoBadge label={credit} lang={lang} style={styles.creditBadge} />
          <PhotoKindBadge photos={photos} photoIndex={photoIndex} />
        </View>
        <View style={styles.captionBar}>
          <AppText
            variant="caption"
            lang={lang}
            color={colors.textSecondary}
            numberOfLines={2}
            style={styles.caption}
          >
            {caption || fallbackCaption}
          </AppText>
          <PhotoStepButton direction="previous" {...stepProps} />
          <PhotoStepButton direction="next" {...stepProps} />
        </View>
      </FontScaleLimit>
    </View>
  );
}

PhotoCarousel.propTypes = {
  photos: PropTypes.arrayOf(photoPropType).isRequired,
  fallbackCaption: PropTypes.string.isRequired,
  lang: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  carousel: { flex: 1, overflow: 'hidden', backgroundColor: colors.text },
  viewport: { flex: 1, marginBottom: -radii.card },
  strip: { flex: 1, alignSelf: 'flex-start', flexDirection: 'row', pointerEvents: 'none' },
  openButton: { position: 'absolute', right: spacing.screen },
  badges: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: CAPTION_BAR_HEIGHT + radii.card + spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  creditBadge: { flexShrink: 1 },
  captionBar: {
    height: CAPTION_BAR_HEIGHT + radii.card,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: radii.card,
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { flex: 1 },
});
