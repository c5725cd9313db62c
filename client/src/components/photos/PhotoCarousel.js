import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText, FontScaleLimit } from '../common/AppText';
import { useHeroImageHeight } from '../common/HeroScreen';
import { IconButton } from '../common/IconButton';
import { Photo } from '../common/Photo';
import { PhotoBadge, PhotoKindBadge } from './PhotoBadge';
import { PhotoStepButton } from './PhotoStepButton';
import { photoPropType } from './propTypes';
import { usePhotoPager } from './usePhotoPager';

/** Swipeable photos for the `hero` of a HeroScreen. A tap calls `onOpen(photoIndex)`. */
export function PhotoCarousel({ photos, fallbackCaption, lang, onOpen }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const imageHeight = useHeroImageHeight() - radii.card;
  const { photoIndex, showPhoto, swipeGesture, stripStyle } = usePhotoPager({
    photoCount: photos.length,
    initialIndex: 0,
    pageWidth: frame.width,
  });
  const stepProps = { photos, photoIndex, onSelect: showPhoto };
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

  // The strip is as tall as its longest caption, so a swipe moves nothing below it.
  const renderPage = ({ uri, caption }, index) => (
    <View key={index} aria-hidden={index !== photoIndex} style={{ width: frame.width }}>
      <Photo uri={uri} style={{ height: imageHeight }} />
      <AppText variant="caption" lang={lang} color={colors.textSecondary} style={styles.caption}>
        {caption || fallbackCaption}
      </AppText>
    </View>
  );

  return (
    <View style={styles.carousel}>
      <FontScaleLimit>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <Animated.View style={[styles.strip, stripStyle]}>
              {photos.map(renderPage)}
            </Animated.View>
          </View>
        </GestureDetector>
        <View
          style={[styles.overlay, { height: imageHeight, paddingTop: insets.top + spacing.md }]}
        >
          <IconButton
            icon="expand"
            variant="floating"
            label={t('photos.open')}
            style={styles.openButton}
            onPress={openPhoto}
          />
          <View style={styles.controls}>
            <PhotoBadge label={photos[photoIndex].credit} lang={lang} style={styles.creditBadge} />
            <View style={styles.pager}>
              <View style={styles.pagerBackground} />
              <PhotoStepButton direction="previous" {...stepProps} />
              <PhotoKindBadge
                photos={photos}
                photoIndex={photoIndex}
                style={[styles.pagerLabel, photos.length > 1 && styles.labelBetweenButtons]}
              />
              <PhotoStepButton direction="next" {...stepProps} />
            </View>
          </View>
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
  carousel: { overflow: 'hidden', paddingBottom: radii.card, backgroundColor: colors.surfaceMuted },
  strip: { alignSelf: 'flex-start', flexDirection: 'row', pointerEvents: 'none' },
  caption: {
    marginVertical: 'auto',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  openButton: { alignSelf: 'flex-end', marginRight: spacing.screen },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  creditBadge: { flexShrink: 1, pointerEvents: 'none' },
  pager: {
    height: sizes.touchTarget,
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
  },
  // Shorter than the buttons' touch targets, so that it hides less of the image.
  pagerBackground: {
    position: 'absolute',
    top: spacing.sm,
    bottom: spacing.sm,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.imageOverlay,
  },
  pagerLabel: { backgroundColor: 'transparent', pointerEvents: 'none' },
  labelBetweenButtons: { marginHorizontal: -spacing.lg },
});
