import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from './AppText';

/** A list of sentences. Other props go to each sentence's AppText. */
export function BulletList({ items, ...textProps }) {
  return (
    <View style={styles.list}>
      {items.map((item, index) => (
        <View key={index} style={styles.row}>
          <AppText aria-hidden {...textProps} color={colors.primary}>
            •
          </AppText>
          <AppText {...textProps} style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

BulletList.propTypes = { items: PropTypes.arrayOf(PropTypes.string).isRequired };

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
