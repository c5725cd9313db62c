/** Creates a mail adapter whose composer resolves to `outcome`, initially Android's 'unknown'. */
export function createFakeMail() {
  const composedMails = [];
  let isAvailable = true;
  let outcome = 'unknown';

  return {
    getIsAvailable: async () => isAvailable,
    async composeMail(mail) {
      composedMails.push(mail);
      return outcome;
    },

    composedMails,
    removeAccount() {
      isAvailable = false;
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
  };
}
