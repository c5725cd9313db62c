import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useServices } from '../hooks/useServices';
import { useSettingsStore } from '../hooks/useStores';
import { AboutScreen } from '../screens/AboutScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { LanguageScreen } from '../screens/LanguageScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { ReadinessScreen } from '../screens/ReadinessScreen';
import { SiteDetailScreen } from '../screens/SiteDetailScreen';
import { StationDetailScreen } from '../screens/StationDetailScreen';
import { StationListScreen } from '../screens/StationListScreen';
import { TourMapScreen } from '../screens/TourMapScreen';
import { TranscriptScreen } from '../screens/TranscriptScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { colors } from '../theme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.surface },
};

/** Android can recreate the activity while a tour runs; the new navigator reopens its map. */
function getInitialState({ activeTour }) {
  if (activeTour === null) return undefined;
  return { routes: [{ name: 'Tabs' }, { name: 'TourMap', params: { siteId: activeTour.siteId } }] };
}

export function RootNavigator() {
  const { stores, tour: tourController } = useServices();
  const hasLanguage = useSettingsStore((state) => state.lang !== null);

  // The tour follows the stack, not Tour Map's unmount, which also occurs with the activity's.
  function handleStateChange({ routes }) {
    if (!routes.some((route) => route.name === 'TourMap')) tourController.endTour();
  }

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      initialState={getInitialState(stores.tour.getState())}
      onStateChange={handleStateChange}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {hasLanguage ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
            <Stack.Screen name="Readiness" component={ReadinessScreen} />
            {/* A pan of the map must not become the iOS back swipe, which would end the tour. */}
            <Stack.Screen
              name="TourMap"
              component={TourMapScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="StationList" component={StationListScreen} />
            {/* The full-screen back swipe of iOS 26 would compete with the carousel and slider. */}
            <Stack.Screen
              name="StationDetail"
              component={StationDetailScreen}
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Transcript" component={TranscriptScreen} />
            <Stack.Screen
              name="PhotoViewer"
              component={PhotoViewerScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
