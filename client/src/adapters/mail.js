import * as MailComposer from 'expo-mail-composer';
import { Platform } from 'react-native';

/** Creates the adapter for the system mail composer. */
export function createMailAdapter() {
  return {
    getIsAvailable: () => MailComposer.isAvailableAsync(),

    /** Resolves with 'sent', 'cancelled' or 'unknown' when the composer closes. */
    async composeMail({ recipient, subject, body }) {
      const { status } = await MailComposer.composeAsync({
        recipients: [recipient],
        subject,
        body,
      });
      // Android reports 'sent' even for a discarded mail.
      const isStatusKnown = Platform.OS === 'ios' && ['sent', 'cancelled'].includes(status);
      return isStatusKnown ? status : 'unknown';
    },
  };
}
