import { StyleSheet, View } from 'react-native';

import { FEEDBACK_CATEGORIES } from '../../domain/feedback';
import { useServices } from '../../hooks/useServices';
import { useFeedbackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { FormField } from './FormField';

export function CategoryField() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const selectedCategory = useFeedbackStore((draft) => draft.category);

  function renderOption(category) {
    const isSelected = category === selectedCategory;
    return (
      <AppPressable
        key={category}
        role="radio"
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selectedOption]}
        onPress={() => feedback.updateDraft({ category })}
      >
        <AppText variant="captionStrong" color={isSelected ? colors.onPrimary : colors.text}>
          {t(`feedback.categories.${category}`)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <FormField label={t('feedback.category')}>
      <View role="radiogroup" aria-label={t('feedback.category')} style={styles.options}>
        {FEEDBACK_CATEGORIES.map(renderOption)}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { backgroundColor: colors.primary },
});
