import type {ReactElement} from 'react';
import {Screen} from 'components/Screen';
import {SignedOutState} from 'components/SignedOutState';
import {useSession} from 'data/session';
import type {SceneProps} from 'navigation/routes';
import {ThreadHeader} from './parts/ThreadHeader';
import {SignedInThread} from './SignedInThread';

export function ThreadScene({route}: SceneProps<'Thread'>): ReactElement {
  const {status} = useSession();
  const {playerId} = route.params;

  // A deep link can open this screen for a guest.
  if (status !== 'signedIn') {
    return (
      <Screen header={<ThreadHeader />}>
        <SignedOutState illustration="messages" />
      </Screen>
    );
  }
  // A notification tap changes `playerId` while the screen stays mounted.
  return <SignedInThread key={playerId} playerId={playerId} />;
}
