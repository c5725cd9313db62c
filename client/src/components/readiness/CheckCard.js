import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { TONES } from '../common/tones';

/** One readiness check: a check mark when it has passed, and its corrective action as `children`. */
export function CheckCard({ icon, title, message, hasPassed, children }) {
  const { t } = useTranslation();
  const { color, backgroundColor } = hasPassed ? TONES.success : TONES.primary;
  const isTextLarge = useIsTextLarge();
  const result = t(hasPassed ? 'readiness.passed' : 'readiness.pending');
  return (
    <Card>
      <View
        accessible
        role="status"
        aria-label={`${title}: ${result}. ${message}`}
        style={isTextLarge ? styles.column : styles.row}
      >
        <View style={[styles.badge, { backgroundColor }]}>
          <Icon name={hasPassed ? 'checkmark' : icon} color={color} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </Card>
  );
}

CheckCard.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  hasPassed: PropTypes.bool.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
