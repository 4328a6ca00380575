import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';

import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Items" getComponent={() => require('@/screens/items/ItemsScreen').ItemsScreen} />
      <Tab.Screen name="Calendar" getComponent={() => require('@/screens/calendar/CalendarScreen').CalendarScreen} />
      <Tab.Screen name="Settings" getComponent={() => require('@/screens/settings/SettingsScreen').SettingsScreen} />
    </Tab.Navigator>
  );
}
