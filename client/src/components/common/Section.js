import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from './AppText';

/** A titled block of a scrolling screen. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {children}
    </View>
  );
}

Section.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.node };

const styles = StyleSheet.create({ section: { gap: spacing.md } });
