import { StyleSheet, TextInput, View } from 'react-native';

import {
  countFeedbackCharacters,
  findFeedbackError,
  MAX_FEEDBACK_LENGTH,
  MIN_FEEDBACK_LENGTH,
} from '../../domain/feedback';
import { useServices } from '../../hooks/useServices';
import { useFeedbackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { getTextStyle, TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { FormField } from './FormField';

/** The feedback text with its counter. It has no `maxLength`, which would cut pasted text. */
export function MessageField() {
  const { t, lang, formatNumber } = useTranslation();
  const { feedback } = useServices();
  const text = useFeedbackStore((draft) => draft.text);
  const errorCode = findFeedbackError(text);
  const isInvalid = errorCode !== null && text !== '';
  const hintColor = isInvalid ? colors.error : colors.textSecondary;
  const limits = {
    minimum: formatNumber(MIN_FEEDBACK_LENGTH),
    maximum: formatNumber(MAX_FEEDBACK_LENGTH),
  };
  return (
    <FormField label={t('feedback.message')}>
      <TextInput
        multiline
        aria-label={t('feedback.message')}
        placeholder={t('feedback.placeholder')}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={TEXT_VARIANTS.body.maxScale}
        value={text}
        style={[getTextStyle('body', lang), styles.input, isInvalid && styles.invalidInput]}
        onChangeText={(changedText) => feedback.updateDraft({ text: changedText })}
      />
      <View style={styles.hintRow}>
        <AppText aria-live="polite" variant="caption" color={hintColor} style={styles.hint}>
          {errorCode && t(`feedback.errors.${errorCode}`, limits)}
        </AppText>
        <AppText variant="caption" color={hintColor}>
          {formatNumber(countFeedbackCharacters(text))} / {limits.maximum}
        </AppText>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 128,
    // The input scrolls past this height, which fits above the keyboard on a small phone.
    maxHeight: 180,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    color: colors.text,
    textAlignVertical: 'top',
  },
  invalidInput: { borderColor: colors.error },
  hintRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  hint: { flexGrow: 1, maxWidth: '100%' },
});
