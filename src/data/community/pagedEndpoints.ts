import {
  api,
  type ConversationPage,
  type Message,
  type PlayerPage,
  type SearchPlayersApiArg,
  type ThreadPage,
} from 'data/api';
import {OFFSET_PAGING} from 'data/api/paging';
import type {AppThunk} from 'data/redux/store';

const PAGE_SIZE = 30;
/** The venue's page has further sections below its players. */
const VENUE_PLAYERS_PAGE_SIZE = 8;

// The generator emits only single-page queries for these operations.
export const pagedApi = api.injectEndpoints({
  endpoints: build => ({
    playerPages: build.infiniteQuery<PlayerPage, SearchPlayersApiArg, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query: ({queryArg: area, pageParam: offset}) => ({
        url: '/players',
        params: {...area, offset, limit: PAGE_SIZE},
      }),
      providesTags: ['Players'],
    }),
    venuePlayerPages: build.infiniteQuery<PlayerPage, string, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query: ({queryArg: venueId, pageParam: offset}) => ({
        url: `/venues/${venueId}/players`,
        params: {offset, limit: VENUE_PLAYERS_PAGE_SIZE},
      }),
      providesTags: ['Players'],
    }),
    conversationPages: build.infiniteQuery<ConversationPage, void, number>({
      infiniteQueryOptions: OFFSET_PAGING,
      query: ({pageParam: offset}) => ({
        url: '/inbox/conversations',
        params: {offset, limit: PAGE_SIZE},
      }),
      providesTags: ['Inbox'],
    }),
    threadPages: build.infiniteQuery<ThreadPage, string, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextBefore,
      },
      query: ({queryArg: playerId, pageParam: before}) => ({
        // `playerId` can come from a deep link.
        url: `/threads/${encodeURIComponent(playerId)}`,
        params: {before, limit: PAGE_SIZE},
      }),
      providesTags: ['Messages', 'Invites'],
    }),
  }),
});

export const {
  useConversationPagesInfiniteQuery,
  usePlayerPagesInfiniteQuery,
  useThreadPagesInfiniteQuery,
  useVenuePlayerPagesInfiniteQuery,
} = pagedApi;

/** Keeps a sent `message` on the screen until its thread has been refetched. */
export function addToCachedThread(message: Message): AppThunk {
  return dispatch => {
    dispatch(
      pagedApi.util.updateQueryData('threadPages', message.toId, ({pages}) => {
        const {messages} = pages[0];
        if (!messages.some(({id}) => id === message.id)) {
          messages.unshift(message);
        }
      }),
    );
  };
}
