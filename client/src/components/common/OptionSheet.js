import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

/** A single-choice list in a sheet. A choice calls `onClose`, then `onSelect(value)`. */
export function OptionSheet({ title, options, selectedValue, onSelect, onClose }) {
  function handleSelect(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label }) => (
          <AppPressable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            style={[styles.option, value === selectedValue && styles.selectedOption]}
            onPress={() => handleSelect(value)}
          >
            <AppText style={styles.label}>{label}</AppText>
            {value === selectedValue && <Icon name="checkmark" />}
          </AppPressable>
        ))}
      </View>
    </Sheet>
  );
}

OptionSheet.propTypes = {
  title: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(
    PropTypes.shape({ value: PropTypes.string, label: PropTypes.string.isRequired }),
  ).isRequired,
  selectedValue: PropTypes.string,
  onSelect: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  selectedOption: { backgroundColor: colors.primaryTint },
  label: { flex: 1 },
});
