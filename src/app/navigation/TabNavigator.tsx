import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { EarningsPage } from '@/pages/earnings';
import { SettingsPage } from '@/pages/settings';
import { CalendarPage } from '@/pages/calendar';
import { CustomersPage } from '@/pages/customers';
import { TodayPage } from '@/pages/today';
import { useTranslation } from '@/shared/i18n';
import { TabBar, type TabItem } from '@/shared/ui';

import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, Pick<TabItem, 'icon' | 'activeIcon'>> = {
  Today: { icon: 'car-sport-outline', activeIcon: 'car-sport' },
  Calendar: { icon: 'calendar-outline', activeIcon: 'calendar' },
  Earnings: { icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
  Customers: { icon: 'people-outline', activeIcon: 'people' },
  Settings: { icon: 'settings-outline', activeIcon: 'settings' },
};

function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation('tabs');
  const routeNames = state.routeNames as (keyof TabRoutes)[];
  return (
    <TabBar
      tabs={routeNames.map((name) => ({ key: name, label: t(name), ...TAB_ICONS[name] }))}
      activeKey={routeNames[state.index] ?? 'Today'}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <AppTabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayPage} />
      <Tab.Screen name="Calendar" component={CalendarPage} />
      <Tab.Screen name="Earnings" component={EarningsPage} />
      <Tab.Screen name="Customers" component={CustomersPage} />
      <Tab.Screen name="Settings" component={SettingsPage} />
    </Tab.Navigator>
  );
}
