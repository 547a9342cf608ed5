import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useProfileSync } from '../auth/useProfileSync';
import { useQueue } from '../queue';
import { useRealtime } from '../realtime/useRealtime';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MyPageScreen } from '../screens/myPage/MyPageScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

/** Mounted for as long as someone is signed in, so it also runs what an account needs running. */
export function Tabs(): ReactElement {
  useProfileSync();
  useQueue();
  useRealtime();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
