import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {useEffect, type ReactElement} from 'react';
import {useSession} from 'data/session';
import {AboutScene} from 'scenes/about';
import {BlockedPlayersScene} from 'scenes/blockedPlayers';
import {BreakFormScene} from 'scenes/breakForm';
import {CommunityRulesScene} from 'scenes/communityRules';
import {FrameHistoryScene} from 'scenes/frameHistory';
import {HeadToHeadScene} from 'scenes/headToHead';
import {InviteFormScene} from 'scenes/inviteForm';
import {MatchDetailScene} from 'scenes/matchDetail';
import {MatchSummaryScene} from 'scenes/matchSummary';
import {NewMatchScene} from 'scenes/newMatch';
import {PlayerPageScene} from 'scenes/playerPage';
import {ProfileScene} from 'scenes/profile';
import {ScoreboardScene} from 'scenes/scoreboard';
import {SettingsScene} from 'scenes/settings';
import {SignInScene} from 'scenes/signIn';
import {ThreadScene} from 'scenes/thread';
import {VenueFormScene} from 'scenes/venueForm';
import {VenuePageScene} from 'scenes/venuePage';
import {useServices} from 'services/context';
import {HomeTabs} from './HomeTabs';
import type {RootStackParamList} from './routes';
import {useNavigationFlow} from './useNavigationFlow';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  orientation: 'portrait_up',
  // iOS 26 goes back on a swipe anywhere, which conflicts with the map, the slider and the balls.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactElement {
  const {splash} = useServices();
  const {status} = useSession();
  const flow = useNavigationFlow();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  // navigationKey closes a screen that two flows share when the flow changes.
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {flow === 'signIn' && (
        <Stack.Group navigationKey={flow}>
          <Stack.Screen name="SignIn" component={SignInScene} />
          <Stack.Screen name="About" component={AboutScene} />
        </Stack.Group>
      )}
      {flow === 'profileSetup' && (
        <Stack.Screen
          navigationKey={flow}
          name="Profile"
          component={ProfileScene}
        />
      )}
      {flow === 'main' && (
        <Stack.Group navigationKey={flow}>
          <Stack.Screen name="Home" component={HomeTabs} />
          {status === 'guest' && (
            <Stack.Screen name="SignIn" component={SignInScene} />
          )}
          <Stack.Screen name="Profile" component={ProfileScene} />
          <Stack.Screen name="Settings" component={SettingsScene} />
          <Stack.Screen name="About" component={AboutScene} />
          <Stack.Screen name="NewMatch" component={NewMatchScene} />
          <Stack.Screen
            name="Scoreboard"
            component={ScoreboardScene}
            options={{orientation: 'default'}}
          />
          <Stack.Screen name="FrameHistory" component={FrameHistoryScene} />
          <Stack.Screen name="MatchSummary" component={MatchSummaryScene} />
          <Stack.Screen name="MatchDetail" component={MatchDetailScene} />
          <Stack.Screen name="BreakForm" component={BreakFormScene} />
          <Stack.Screen name="HeadToHead" component={HeadToHeadScene} />
          <Stack.Screen name="VenuePage" component={VenuePageScene} />
          <Stack.Screen name="VenueForm" component={VenueFormScene} />
          <Stack.Screen name="PlayerPage" component={PlayerPageScene} />
          <Stack.Screen name="InviteForm" component={InviteFormScene} />
          <Stack.Screen name="Thread" component={ThreadScene} />
          <Stack.Screen name="BlockedPlayers" component={BlockedPlayersScene} />
          <Stack.Screen name="CommunityRules" component={CommunityRulesScene} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
