import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import PropTypes from 'prop-types';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '../../hooks/useTranslation';
import { ANIMATION_DURATION_MS, colors, radii, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Photo } from './Photo';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

/**
 * A modal bottom sheet, open while mounted, with an optional picture header. A drag down, a press
 * outside and Android's back button call `onClose`.
 */
export function Sheet({ imageUri, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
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
            {imageUri ? (
              <View>
                <Photo uri={imageUri} style={styles.image} />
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
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

Sheet.propTypes = {
  imageUri: PropTypes.string,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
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
