import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {InboxScene} from 'scenes/inbox';
import {PlayScene} from 'scenes/play';
import {PlayersScene} from 'scenes/players';
import {RecordScene} from 'scenes/record';
import {VenuesScene} from 'scenes/venues';
import type {HomeTabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<HomeTabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Play" component={PlayScene} />
      <Tabs.Screen name="Record" component={RecordScene} />
      <Tabs.Screen name="Venues" component={VenuesScene} />
      <Tabs.Screen name="Players" component={PlayersScene} />
      <Tabs.Screen name="Inbox" component={InboxScene} />
    </Tabs.Navigator>
  );
}
