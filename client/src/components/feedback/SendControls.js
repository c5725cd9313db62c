import PropTypes from 'prop-types';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { findFeedbackError } from '../../domain/feedback';
import { useServices } from '../../hooks/useServices';
import { useFeedbackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { OutcomeBanner } from './OutcomeBanner';

/** The Send button and the outcome of its latest press. */
export function SendControls({ onOutcomeLayout }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const isTextValid = useFeedbackStore((draft) => findFeedbackError(draft.text) === null);
  const [isSending, setIsSending] = useState(false);
  const [outcome, setOutcome] = useState(null);

  async function sendDraft() {
    Keyboard.dismiss();
    setIsSending(true);
    const composerOutcome = await feedback.sendDraft();
    setOutcome(composerOutcome === 'cancelled' ? null : composerOutcome);
    setIsSending(false);
  }

  function clearDraft() {
    feedback.clearDraft();
    setOutcome(null);
  }

  return (
    <View style={styles.controls}>
      {outcome && (
        <View onLayout={onOutcomeLayout}>
          <OutcomeBanner outcome={outcome} onClear={clearDraft} />
        </View>
      )}
      <Button
        icon="paper-plane-outline"
        label={t('feedback.send')}
        disabled={!isTextValid || isSending}
        onPress={sendDraft}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('feedback.sendHint')}
      </AppText>
    </View>
  );
}

SendControls.propTypes = { onOutcomeLayout: PropTypes.func.isRequired };

const styles = StyleSheet.create({ controls: { gap: spacing.md } });
