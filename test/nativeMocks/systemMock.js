import { Platform } from 'react-native';

/** Mocks the small modules: storage, clipboard, constants, haptics, localization and mail. */
export function createSystemMock({ catalogueUrl }) {
  const state = {
    storedItems: new Map(),
    clipboardText: '',
    locales: [{ languageTag: 'en-US', languageCode: 'en', measurementSystem: 'metric' }],
    hasMailAccount: true,
    // What the user does in the composer: 'sent', 'saved' or 'cancelled'.
    mailOutcome: 'sent',
    expoConfig: {
      version: '1.0.0',
      extra: {
        catalogueUrl,
        feedbackEmail: 'feedback@example.com',
        hasGoogleMapsKey: { android: false, ios: false },
      },
    },
  };

  const modules = {
    '@react-native-async-storage/async-storage': {
      getItem: async (key) => state.storedItems.get(key) ?? null,
      async setItem(key, value) {
        state.storedItems.set(key, value);
      },
    },
    'expo-clipboard': {
      async setStringAsync(text) {
        state.clipboardText = text;
        return true;
      },
    },
    'expo-constants': { expoConfig: state.expoConfig },
    'expo-haptics': {
      NotificationFeedbackType: { Success: 'success' },
      notificationAsync: jest.fn().mockResolvedValue(),
    },
    'expo-localization': { getLocales: () => state.locales },
    'expo-mail-composer': {
      isAvailableAsync: async () => state.hasMailAccount,
      composeAsync: jest.fn(async () => {
        if (!state.hasMailAccount) throw new Error('Mail services are not available');
        return { status: Platform.OS === 'android' ? 'sent' : state.mailOutcome };
      }),
    },
  };

  return { controls: { state }, modules };
}
