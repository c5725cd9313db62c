import PropTypes from 'prop-types';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useFeedbackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';

/** Says what is known about the composer, and offers Copy unless the mail app took the message. */
export function OutcomeBanner({ outcome, onClear }) {
  const { t } = useTranslation();
  const { config, feedback } = useServices();
  const draft = useFeedbackStore((state) => state);
  const [copiedDraft, setCopiedDraft] = useState(null);

  async function copyDraft() {
    await feedback.copyDraft();
    setCopiedDraft(draft);
  }

  const copyAction = {
    label: t(copiedDraft === draft ? 'feedback.copied' : 'feedback.copy'),
    onPress: copyDraft,
  };
  const clearAction = { label: t('feedback.clear'), onPress: onClear };
  const bannerProps = {
    sent: { tone: 'success', icon: 'checkmark-circle' },
    unknown: { tone: 'success', icon: 'mail-open-outline', actions: [copyAction, clearAction] },
    unavailable: { tone: 'warning', icon: 'mail-outline', actions: [copyAction] },
  };
  return (
    <Banner
      title={t(`feedback.outcomes.${outcome}.title`)}
      message={t(`feedback.outcomes.${outcome}.message`, { address: config.feedbackEmail })}
      {...bannerProps[outcome]}
    />
  );
}

OutcomeBanner.propTypes = {
  outcome: PropTypes.oneOf(['sent', 'unknown', 'unavailable']).isRequired,
  onClear: PropTypes.func.isRequired,
};
