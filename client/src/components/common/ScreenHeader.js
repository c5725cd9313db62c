import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';
import { AppText, FontScaleLimit } from './AppText';
import { BackButton } from './BackButton';

/** The top bar of a pushed screen: Back, an optional title, and `children` at the trailing end. */
export function ScreenHeader({ title, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <FontScaleLimit>
        <BackButton />
        {title && (
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
      </FontScaleLimit>
    </View>
  );
}

ScreenHeader.propTypes = { title: PropTypes.string, children: PropTypes.node };

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
});
