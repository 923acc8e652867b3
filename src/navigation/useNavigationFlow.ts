import {useSyncExternalStore} from 'react';
import {useSession} from 'data/session';
import {navigationRef} from './navigationRef';

type NavigationFlow = 'signIn' | 'profileSetup' | 'main';

const SCORING_ROUTES = ['Scoreboard', 'FrameHistory', 'MatchSummary'];

function subscribeToNavigation(onChange: () => void) {
  return navigationRef.addListener('state', onChange);
}

function isScoringRouteOpen() {
  const routeName =
    navigationRef.isReady() && navigationRef.getCurrentRoute()?.name;
  return SCORING_ROUTES.some(name => name === routeName);
}

/** Selects the set of screens for the session. An expired session never interrupts scoring. */
export function useNavigationFlow(): NavigationFlow {
  const {status, user} = useSession();
  const isScoring = useSyncExternalStore(
    subscribeToNavigation,
    isScoringRouteOpen,
  );

  if (status === 'signedOut' || (status === 'expired' && !isScoring)) {
    return 'signIn';
  }
  return status === 'signedIn' && !user?.displayName ? 'profileSetup' : 'main';
}
