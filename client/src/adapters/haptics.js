import * as Haptics from 'expo-haptics';

/** Creates the adapter for haptic cues. A failed cue is logged and never rejects. */
export function createHapticsAdapter() {
  return {
    async playArrivalCue() {
      try {
        await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
      } catch (error) {
        console.warn('playArrivalCue failed', error);
      }
    },
  };
}
