import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import { usePalette } from '@/hooks/usePalette';
import { t } from '@/lib/i18n';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MealsScreen } from '@/screens/meals/MealsScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { WorkoutsScreen } from '@/screens/workouts/WorkoutsScreen';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS: [keyof TabRoutes, IconName, () => ComponentType][] = [
  ['Home', 'home', () => HomeScreen],
  ['Progress', 'trending-up', () => ProgressScreen],
  ['Workouts', 'activity', () => WorkoutsScreen],
  ['Meals', 'coffee', () => MealsScreen],
  ['Settings', 'settings', () => SettingsScreen],
];

export function Tabs(): ReactElement {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        tabBarLabelPosition: 'below-icon',
        // Five labels fill a narrow phone, and larger ones would be cut short.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: 56 + bottom },
      }}
    >
      {TABS.map(([name, icon, getComponent]) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(`tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} color={focused ? 'accent' : 'muted'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
