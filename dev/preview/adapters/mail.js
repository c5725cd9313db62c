/** Creates a mail composer that shows the message in the control panel and reports it as sent. */
export function createSimulatedMail({ deviceStore, panelStore }) {
  return {
    getIsAvailable: async () => deviceStore.getState().isMailAvailable,

    async composeMail({ recipient, subject, body }) {
      panelStore.setState({
        lastMail: { recipient, subject, body },
        statusMessage: 'The app opened the mail composer.',
      });
      return 'sent';
    },
  };
}
