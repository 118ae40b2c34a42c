import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import type {TabParamList} from '../hooks/routes';
import {TabBar} from './TabBar';
import {TabStack} from './TabStack';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tab.Screen name="RingsTab" component={TabStack} />
      <Tab.Screen name="HistoryTab" component={TabStack} />
      <Tab.Screen name="FriendsTab" component={TabStack} />
      <Tab.Screen name="SettingsTab" component={TabStack} />
    </Tab.Navigator>
  );
}
