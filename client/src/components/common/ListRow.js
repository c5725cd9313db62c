import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Toggle } from './Toggle';

const rowPropTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
};

function RowContent({ icon, title, subtitle }) {
  const isTextLarge = useIsTextLarge();
  return (
    <>
      {!isTextLarge && <Icon name={icon} size={24} />}
      <View style={isTextLarge ? styles.fullWidthText : styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {subtitle}
        </AppText>
      </View>
    </>
  );
}

RowContent.propTypes = rowPropTypes;

/** An outlined card of LinkRows and ToggleRows, with a separator between them. */
export function RowGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

RowGroup.propTypes = { children: PropTypes.node };

export function LinkRow({
  icon,
  title,
  subtitle,
  trailingIcon = 'chevron-forward',
  ...pressableProps
}) {
  return (
    <AppPressable style={styles.row} {...pressableProps}>
      <RowContent icon={icon} title={title} subtitle={subtitle} />
      <Icon name={trailingIcon} size={20} color={colors.textSecondary} />
    </AppPressable>
  );
}

LinkRow.propTypes = { ...rowPropTypes, trailingIcon: PropTypes.string };

export function ToggleRow({ icon, title, subtitle, ...toggleProps }) {
  return (
    <Toggle label={title} accessibilityHint={subtitle} style={styles.row} {...toggleProps}>
      <RowContent icon={icon} title={title} subtitle={subtitle} />
    </Toggle>
  );
}

ToggleRow.propTypes = rowPropTypes;

const styles = StyleSheet.create({
  group: {
    // The background shows through the gap as the separator.
    gap: 1,
    backgroundColor: colors.border,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  fullWidthText: { width: '100%' },
});
