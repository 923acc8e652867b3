import {api, type Inbox, type PlayerReference} from 'data/api';
import type {RootState} from 'data/redux/store';
import {selectContacts} from './contacts';
import {pagedApi} from './pagedEndpoints';

const {getInbox, getPlayer} = api.endpoints;
const selectInboxQuery = getInbox.select();

export function selectCachedInbox(state: RootState): Inbox | undefined {
  return selectInboxQuery(state).data;
}

/** Looks for `playerId` in their cached thread and page, and in the stored contacts. */
export function selectCachedPlayer(
  state: RootState,
  playerId: string,
): PlayerReference | undefined {
  const threadQuery = pagedApi.endpoints.threadPages.select(playerId)(state);
  return (
    threadQuery.data?.pages[0].player ??
    getPlayer.select({id: playerId})(state).data ??
    selectContacts(state).find(({id}) => id === playerId)
  );
}
