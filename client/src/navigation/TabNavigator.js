import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common/Icon';
import { MiniPlayer } from '../components/player/MiniPlayer';
import { useTranslation } from '../hooks/useTranslation';
import { DownloadsScreen } from '../screens/DownloadsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SitesScreen } from '../screens/SitesScreen';
import { colors, spacing } from '../theme';
import { getTextStyle } from '../theme/typography';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: 'Sites', component: SitesScreen, icon: 'compass', titleKey: 'tabs.sites' },
  { name: 'Downloads', component: DownloadsScreen, icon: 'download', titleKey: 'tabs.downloads' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings', titleKey: 'tabs.settings' },
];

const Tab = createBottomTabNavigator();

function renderTabBar(tabBarProps) {
  return (
    <>
      <MiniPlayer style={styles.miniPlayer} />
      <BottomTabBar {...tabBarProps} />
    </>
  );
}

export function TabNavigator() {
  const { t, lang } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{
        headerShown: false,
        sceneStyle: { paddingTop: insets.top },
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: getTextStyle('label', lang),
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, borderColor: colors.border },
      }}
    >
      {TABS.map(({ name, component, icon, titleKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(titleKey),
            // The default label on iOS appends "tab, 1 of 3" in English.
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  miniPlayer: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
