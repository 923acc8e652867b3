import {skipToken} from '@reduxjs/toolkit/query/react';
import type {Player, PlayerPage} from 'data/api';
import {removeDuplicates, usePaging, type Paging} from 'data/api/paging';
import {useAppSelector} from 'data/redux/hooks';
import {selectSearchArea} from 'data/redux/searchArea';
import {useMemo} from 'react';
import {
  usePlayerPagesInfiniteQuery,
  useVenuePlayerPagesInfiniteQuery,
} from './pagedEndpoints';

export interface PlayerList extends Paging {
  players: Player[];
}

function useMergedPlayers(pages: PlayerPage[] | undefined): Player[] {
  return useMemo(() => {
    const players = pages?.flatMap(page => page.players) ?? [];
    return removeDuplicates(players, player => player.id);
  }, [pages]);
}

/** Pages through the open players in the stored search area. */
export function useNearbyPlayers(): PlayerList {
  const {location, radiusKm} = useAppSelector(selectSearchArea);
  const query = usePlayerPagesInfiniteQuery(
    location ? {...location.center, radius: radiusKm} : skipToken,
    {refetchOnMountOrArgChange: true},
  );
  const players = useMergedPlayers(query.currentData?.pages);
  return {...usePaging(query), players};
}

/** Pages through the players whose home venue is `venueId`. */
export function useHomePlayers(venueId: string): PlayerList {
  const query = useVenuePlayerPagesInfiniteQuery(venueId, {
    refetchOnMountOrArgChange: true,
  });
  const players = useMergedPlayers(query.currentData?.pages);
  return {...usePaging(query), players};
}
