import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

const ILLUSTRATIONS = {
  empty: require('../../../assets/illustrations/empty.webp'),
  error: require('../../../assets/illustrations/error.webp'),
  offline: require('../../../assets/illustrations/offline.webp'),
  complete: require('../../../assets/illustrations/tour-complete.webp'),
};

/** An empty, error or completion state. `children` is its action. */
export function IllustratedMessage({ illustration, title, message, children }) {
  return (
    <View style={styles.container}>
      <Image source={ILLUSTRATIONS[illustration]} accessibilityLabel="" style={styles.image} />
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

IllustratedMessage.propTypes = {
  illustration: PropTypes.oneOf(Object.keys(ILLUSTRATIONS)).isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  image: { width: 200, height: 150, marginBottom: spacing.sm },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  actions: { minWidth: 200, maxWidth: '100%', gap: spacing.sm, marginTop: spacing.lg },
});
