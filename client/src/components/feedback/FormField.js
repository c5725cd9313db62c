import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../common/AppText';

export function FormField({ label, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="bodyStrong">{label}</AppText>
      {children}
    </View>
  );
}

FormField.propTypes = { label: PropTypes.string.isRequired, children: PropTypes.node };

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
