import { buildFeedbackMail } from '../domain/feedback';

/** Creates the service that holds the feedback draft and hands it to the mail composer. */
export function createFeedbackService({ adapters: { clipboard, config, mail }, stores }) {
  function buildMail() {
    const { lang } = stores.settings.getState();
    return buildFeedbackMail(stores.feedback.getState(), { appVersion: config.appVersion, lang });
  }

  const clearDraft = () => stores.feedback.setState(stores.feedback.getInitialState());

  /**
   * Opens the composer. Resolves to 'sent', 'cancelled', 'unknown' (the platform does not say)
   * or 'unavailable'. Only 'sent' clears the draft.
   */
  async function sendDraft() {
    try {
      if (!(await mail.getIsAvailable())) return 'unavailable';
      const outcome = await mail.composeMail({ recipient: config.feedbackEmail, ...buildMail() });
      if (outcome === 'sent') clearDraft();
      return outcome;
    } catch (error) {
      console.warn('mail.composeMail failed', error);
      return 'unavailable';
    }
  }

  return {
    updateDraft: (changes) => stores.feedback.setState(changes),
    clearDraft,
    sendDraft,
    copyDraft: () => clipboard.copyText(buildMail().body),
  };
}
