import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { FontScaleLimit } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { Photo } from '../common/Photo';
import { StatusBarScrim } from '../common/StatusBarScrim';
import { CaptionPanel } from './CaptionPanel';
import { PhotoKindBadge } from './PhotoBadge';
import { PhotoStepButton } from './PhotoStepButton';
import { photoPropType } from './propTypes';
import { usePhotoPager } from './usePhotoPager';
import { usePhotoZoom } from './usePhotoZoom';

/** Full-screen photos. A drag pans a zoomed photo and pages otherwise; a tap toggles the caption. */
export function PhotoViewer({ photos, initialIndex, lang }) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [aspectRatiosByUri, setAspectRatiosByUri] = useState({});
  const [isCaptionVisible, setIsCaptionVisible] = useState(true);
  const toggleCaption = useCallback(() => setIsCaptionVisible((isVisible) => !isVisible), []);
  const { photoIndex, showPhoto, swipeGesture, stripStyle } = usePhotoPager({
    photoCount: photos.length,
    initialIndex,
    pageWidth: frame.width,
  });
  const photo = photos[photoIndex];
  const { isZoomed, toggleZoom, zoomGesture, zoomStyle } = usePhotoZoom({
    uri: photo.uri,
    aspectRatio: aspectRatiosByUri[photo.uri] ?? frame.width / frame.height,
    viewport: frame,
    onTap: toggleCaption,
  });
  const gesture = Gesture.Simultaneous(
    zoomGesture,
    swipeGesture.enabled(!isZoomed).withTestId('viewer-swipe'),
  );
  const stepProps = { photos, photoIndex, onSelect: showPhoto };

  function handleLoad(uri, { width, height }) {
    setAspectRatiosByUri((aspectRatios) => ({ ...aspectRatios, [uri]: width / height }));
  }

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={gesture}>
        <View style={styles.viewport}>
          <Animated.View testID="zoom-layer" style={[styles.zoomLayer, zoomStyle]}>
            <Animated.View style={[styles.strip, stripStyle]}>
              {photos.map(({ uri }, index) => (
                <Photo
                  key={index}
                  uri={uri}
                  contentFit="contain"
                  allowDownscaling={false}
                  style={[styles.photo, { width: frame.width }]}
                  onLoad={({ source }) => handleLoad(uri, source)}
                />
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <StatusBarScrim color={colors.text} />
      <View style={[styles.topBar, { top: insets.top + spacing.md }]}>
        <FontScaleLimit>
          <BackButton icon="close" variant="overlay" label={t('common.close')} />
          <PhotoKindBadge photos={photos} photoIndex={photoIndex} />
        </FontScaleLimit>
      </View>
      {isCaptionVisible && (
        <CaptionPanel photo={photo} lang={lang}>
          <PhotoStepButton direction="previous" {...stepProps} />
          <IconButton
            icon={isZoomed ? 'remove' : 'add'}
            variant="floating"
            label={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
            onPress={toggleZoom}
          />
          <PhotoStepButton direction="next" {...stepProps} />
        </CaptionPanel>
      )}
    </View>
  );
}

PhotoViewer.propTypes = {
  photos: PropTypes.arrayOf(photoPropType).isRequired,
  initialIndex: PropTypes.number.isRequired,
  lang: PropTypes.string.isRequired,
};

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  viewport: { flex: 1 },
  zoomLayer: { flex: 1, transformOrigin: 'left top', pointerEvents: 'none' },
  strip: { flex: 1, alignSelf: 'flex-start', flexDirection: 'row' },
  photo: { backgroundColor: 'transparent' },
  topBar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
