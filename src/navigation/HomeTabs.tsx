import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useInboxCount} from 'data/community/useInboxCount';
import {InboxScene} from 'scenes/inbox';
import {PlayScene} from 'scenes/play';
import {PlayersScene} from 'scenes/players';
import {RecordScene} from 'scenes/record';
import {VenuesScene} from 'scenes/venues';
import {useGuestTab} from './GuestTabProvider';
import type {HomeTabParamList} from './routes';
import {TabBar} from './TabBar';
import {useNotificationTaps} from './useNotificationTaps';

const MAX_BADGE_COUNT = 99;

const Tabs = createBottomTabNavigator<HomeTabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function HomeTabs(): ReactElement {
  const inboxCount = useInboxCount();
  const tabBarBadge =
    inboxCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : inboxCount;
  const {initialTab, handleTabFocus} = useGuestTab();
  useNotificationTaps();

  return (
    <Tabs.Navigator
      initialRouteName={initialTab}
      screenListeners={({route}) => ({focus: () => handleTabFocus(route.name)})}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Play" component={PlayScene} />
      <Tabs.Screen name="Record" component={RecordScene} />
      <Tabs.Screen name="Venues" component={VenuesScene} />
      <Tabs.Screen name="Players" component={PlayersScene} />
      <Tabs.Screen
        name="Inbox"
        component={InboxScene}
        options={{tabBarBadge}}
      />
    </Tabs.Navigator>
  );
}
