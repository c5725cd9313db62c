import { StyleSheet, View } from 'react-native';

import { FEEDBACK_RATINGS } from '../../domain/feedback';
import { useServices } from '../../hooks/useServices';
import { useFeedbackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, sizes } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { FormField } from './FormField';

export function RatingField() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const selectedRating = useFeedbackStore((draft) => draft.rating ?? 0);
  return (
    <FormField label={t('feedback.rating')}>
      <View role="radiogroup" aria-label={t('feedback.rating')} style={styles.row}>
        {FEEDBACK_RATINGS.map((rating) => (
          <AppPressable
            key={rating}
            role="radio"
            aria-label={t('feedback.starCount', { count: rating })}
            aria-checked={rating === selectedRating}
            style={styles.star}
            onPress={() => feedback.updateDraft({ rating })}
          >
            {rating <= selectedRating ? (
              <Icon name="star" size={34} />
            ) : (
              <Icon name="star-outline" size={34} color={colors.borderStrong} />
            )}
          </AppPressable>
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  star: { width: sizes.touchTarget, height: sizes.touchTarget, justifyContent: 'center' },
});
