import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { ANIMATION_DURATION_MS, colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/**
 * A bottom sheet over its parent, which stays usable. The optional image header is 3:2 unless
 * `imageHeight` is given. `onLayout` reports the size of the content.
 */
export function SheetPanel({ imageUri, imageHeight, onLayout, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <BottomSheet
      enablePanDownToClose
      // The default groups the content into one element that VoiceOver cannot enter.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backgroundComponent={null}
      enableOverDrag={false}
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top + spacing.xxl}
      style={styles.sheet}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View onLayout={onLayout}>
          {imageUri ? (
            <View>
              <Photo uri={imageUri} style={imageHeight ? { height: imageHeight } : styles.image} />
              <IconButton
                icon="close"
                variant="overlay"
                label={t('common.close')}
                style={styles.closeButton}
                onPress={onClose}
              />
            </View>
          ) : (
            <View style={styles.handle} />
          )}
          <View style={[styles.content, { paddingBottom: insets.bottom + spacing.screen }]}>
            {children}
          </View>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

SheetPanel.propTypes = {
  imageUri: PropTypes.string,
  imageHeight: PropTypes.number,
  onLayout: PropTypes.func,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  image: { width: '100%', aspectRatio: 3 / 2 },
  closeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, padding: spacing.screen },
});
