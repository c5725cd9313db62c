import PropTypes from 'prop-types';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '../../theme';
import { SheetPanel } from './SheetPanel';

/**
 * A modal bottom sheet, open while mounted, with an optional image header. A drag down, a press
 * outside and Android's back button call `onClose`.
 */
export function Sheet({ imageUri, onClose, children }) {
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
        <SheetPanel imageUri={imageUri} onClose={onClose}>
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

Sheet.propTypes = {
  imageUri: PropTypes.string,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: colors.scrim } });
