import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AccountScreen } from '@/features/account/AccountScreen';
import { CouponsScreen } from '@/features/coupons/CouponsScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { HomeScreen } from '@/features/matchday/HomeScreen';
import { useIsAdult } from '@/state/settings';

import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const isAdult = useIsAdult();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      {isAdult && <Tabs.Screen name="Coupons" component={CouponsScreen} />}
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
