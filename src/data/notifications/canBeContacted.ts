import {selectCachedInbox} from 'data/community/selectors';
import type {RootState} from 'data/redux/store';
import {selectUser} from 'data/session/slice';

/** Other players know a user from Players, a venue's page, a post or an accepted invite. */
export function selectCanBeContacted(state: RootState): boolean {
  const user = selectUser(state);
  return Boolean(
    user?.openToPlay ||
    user?.homeVenueId ||
    user?.hasAcceptedRules ||
    selectCachedInbox(state)?.upcomingGames.length,
  );
}
