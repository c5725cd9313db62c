import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { SaveFailureBanner } from './src/components/app/SaveFailureBanner';
import { TranslationProvider } from './src/components/app/TranslationProvider';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FONT_ASSETS } from './src/theme/typography';

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [areServicesReady, setAreServicesReady] = useState(false);
  // After a font error the app opens with the system font.
  const isReady = areServicesReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    services.ready.finally(() => setAreServicesReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <TranslationProvider>
            <ErrorBoundary>
              <RootNavigator />
              <SaveFailureBanner />
            </ErrorBoundary>
          </TranslationProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

App.propTypes = { services: PropTypes.shape({ ready: PropTypes.object.isRequired }).isRequired };
