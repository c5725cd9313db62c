import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before a destructive action. Confirming calls `onClose`, then `onConfirm`. */
export function ConfirmationSheet({ title, message, confirmLabel, onConfirm, onClose }) {
  const { t } = useTranslation();

  function handleConfirm() {
    onClose();
    onConfirm();
  }

  return (
    <Sheet onClose={onClose}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
      <Button variant="destructive" label={confirmLabel} onPress={handleConfirm} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

ConfirmationSheet.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  confirmLabel: PropTypes.string.isRequired,
  onConfirm: PropTypes.func.isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm } });
