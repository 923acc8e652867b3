import {baseApi as api} from './baseApi';
export const addTagTypes = [
  'Health',
  'Auth',
  'Account',
  'Players',
  'Sync',
  'ActiveMatches',
  'Venues',
  'Invites',
  'Inbox',
  'Reports',
  'Messages',
  'SharedResults',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({url: `/healthz`}),
        providesTags: ['Health'],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.signInCodeRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.signInVerification,
        }),
        invalidatesTags: ['Auth'],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: () => ({url: `/auth/refresh`, method: 'POST'}),
        invalidatesTags: ['Auth'],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({url: `/auth/session`, method: 'DELETE'}),
        invalidatesTags: ['Auth'],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({url: `/me`}),
        providesTags: ['Account'],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: queryArg => ({
          url: `/me`,
          method: 'PUT',
          body: queryArg.profileInput,
        }),
        invalidatesTags: ['Account', 'Players'],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: () => ({url: `/me`, method: 'DELETE'}),
        invalidatesTags: ['Account'],
      }),
      putSettings: build.mutation<PutSettingsApiResponse, PutSettingsApiArg>({
        query: queryArg => ({
          url: `/me/settings`,
          method: 'PUT',
          body: queryArg.settings,
        }),
        invalidatesTags: ['Account'],
      }),
      acceptCommunityRules: build.mutation<
        AcceptCommunityRulesApiResponse,
        AcceptCommunityRulesApiArg
      >({
        query: () => ({url: `/me/community-rules`, method: 'PUT'}),
        invalidatesTags: ['Account'],
      }),
      putPushToken: build.mutation<PutPushTokenApiResponse, PutPushTokenApiArg>(
        {
          query: queryArg => ({
            url: `/me/push-token`,
            method: 'PUT',
            body: queryArg.pushToken,
          }),
          invalidatesTags: ['Account'],
        },
      ),
      putMatches: build.mutation<PutMatchesApiResponse, PutMatchesApiArg>({
        query: queryArg => ({
          url: `/sync/matches`,
          method: 'PUT',
          body: queryArg.matchBatch,
        }),
        invalidatesTags: ['Sync'],
      }),
      putBreaks: build.mutation<PutBreaksApiResponse, PutBreaksApiArg>({
        query: queryArg => ({
          url: `/sync/breaks`,
          method: 'PUT',
          body: queryArg.breakBatch,
        }),
        invalidatesTags: ['Sync'],
      }),
      getChanges: build.query<GetChangesApiResponse, GetChangesApiArg>({
        query: queryArg => ({
          url: `/sync/changes`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ['Sync'],
      }),
      listActiveMatches: build.query<
        ListActiveMatchesApiResponse,
        ListActiveMatchesApiArg
      >({
        query: () => ({url: `/sync/active-matches`}),
        providesTags: ['ActiveMatches'],
      }),
      putActiveMatch: build.mutation<
        PutActiveMatchApiResponse,
        PutActiveMatchApiArg
      >({
        query: queryArg => ({
          url: `/sync/active-matches/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.activeMatch,
        }),
        invalidatesTags: ['ActiveMatches'],
      }),
      deleteActiveMatch: build.mutation<
        DeleteActiveMatchApiResponse,
        DeleteActiveMatchApiArg
      >({
        query: queryArg => ({
          url: `/sync/active-matches/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['ActiveMatches'],
      }),
      searchVenues: build.query<SearchVenuesApiResponse, SearchVenuesApiArg>({
        query: queryArg => ({
          url: `/venues`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
            radius: queryArg.radius,
            offset: queryArg.offset,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Venues'],
      }),
      createVenue: build.mutation<CreateVenueApiResponse, CreateVenueApiArg>({
        query: queryArg => ({
          url: `/venues`,
          method: 'POST',
          body: queryArg.venueInput,
        }),
        invalidatesTags: ['Venues'],
      }),
      getVenue: build.query<GetVenueApiResponse, GetVenueApiArg>({
        query: queryArg => ({url: `/venues/${queryArg.id}`}),
        providesTags: ['Venues'],
      }),
      updateVenue: build.mutation<UpdateVenueApiResponse, UpdateVenueApiArg>({
        query: queryArg => ({
          url: `/venues/${queryArg.id}`,
          method: 'PUT',
          body: queryArg.venueInput,
        }),
        invalidatesTags: ['Venues'],
      }),
      completeVenue: build.mutation<
        CompleteVenueApiResponse,
        CompleteVenueApiArg
      >({
        query: queryArg => ({
          url: `/venues/${queryArg.id}`,
          method: 'PATCH',
          body: queryArg.venueDetails,
        }),
        invalidatesTags: ['Venues'],
      }),
      confirmVenue: build.mutation<ConfirmVenueApiResponse, ConfirmVenueApiArg>(
        {
          query: queryArg => ({
            url: `/venues/${queryArg.id}/confirm`,
            method: 'POST',
          }),
          invalidatesTags: ['Venues'],
        },
      ),
      listVenueInvites: build.query<
        ListVenueInvitesApiResponse,
        ListVenueInvitesApiArg
      >({
        query: queryArg => ({url: `/venues/${queryArg.id}/invites`}),
        providesTags: ['Invites'],
      }),
      listVenuePlayers: build.query<
        ListVenuePlayersApiResponse,
        ListVenuePlayersApiArg
      >({
        query: queryArg => ({
          url: `/venues/${queryArg.id}/players`,
          params: {
            offset: queryArg.offset,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Players'],
      }),
      getBreakBoard: build.query<GetBreakBoardApiResponse, GetBreakBoardApiArg>(
        {
          query: queryArg => ({url: `/venues/${queryArg.id}/break-board`}),
          providesTags: ['Players'],
        },
      ),
      searchPlayers: build.query<SearchPlayersApiResponse, SearchPlayersApiArg>(
        {
          query: queryArg => ({
            url: `/players`,
            params: {
              lat: queryArg.lat,
              lng: queryArg.lng,
              radius: queryArg.radius,
              offset: queryArg.offset,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['Players'],
        },
      ),
      getPlayer: build.query<GetPlayerApiResponse, GetPlayerApiArg>({
        query: queryArg => ({url: `/players/${queryArg.id}`}),
        providesTags: ['Players'],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: () => ({url: `/contacts`}),
        providesTags: ['Inbox'],
      }),
      listBlockedPlayers: build.query<
        ListBlockedPlayersApiResponse,
        ListBlockedPlayersApiArg
      >({
        query: () => ({url: `/blocks`}),
        providesTags: ['Players'],
      }),
      blockPlayer: build.mutation<BlockPlayerApiResponse, BlockPlayerApiArg>({
        query: queryArg => ({url: `/blocks/${queryArg.id}`, method: 'PUT'}),
        invalidatesTags: ['Players', 'Invites', 'Inbox'],
      }),
      unblockPlayer: build.mutation<
        UnblockPlayerApiResponse,
        UnblockPlayerApiArg
      >({
        query: queryArg => ({
          url: `/blocks/${queryArg.id}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Players', 'Invites', 'Inbox'],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: queryArg => ({
            url: `/reports`,
            method: 'POST',
            body: queryArg.reportInput,
          }),
          invalidatesTags: ['Reports'],
        },
      ),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>(
        {
          query: queryArg => ({
            url: `/invites`,
            method: 'POST',
            body: queryArg.inviteInput,
          }),
          invalidatesTags: ['Invites', 'Inbox'],
        },
      ),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>(
        {
          query: queryArg => ({
            url: `/invites/${queryArg.id}/accept`,
            method: 'POST',
          }),
          invalidatesTags: ['Invites', 'Inbox'],
        },
      ),
      declineInvite: build.mutation<
        DeclineInviteApiResponse,
        DeclineInviteApiArg
      >({
        query: queryArg => ({
          url: `/invites/${queryArg.id}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['Invites', 'Inbox'],
      }),
      cancelInvite: build.mutation<CancelInviteApiResponse, CancelInviteApiArg>(
        {
          query: queryArg => ({
            url: `/invites/${queryArg.id}/cancel`,
            method: 'POST',
          }),
          invalidatesTags: ['Invites', 'Inbox'],
        },
      ),
      sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
        query: queryArg => ({
          url: `/messages`,
          method: 'POST',
          body: queryArg.messageInput,
        }),
        invalidatesTags: ['Messages', 'Inbox'],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: queryArg => ({
          url: `/threads/${queryArg.id}`,
          params: {
            before: queryArg.before,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Messages', 'Invites'],
      }),
      markThreadRead: build.mutation<
        MarkThreadReadApiResponse,
        MarkThreadReadApiArg
      >({
        query: queryArg => ({
          url: `/threads/${queryArg.id}/read`,
          method: 'POST',
        }),
        invalidatesTags: ['Inbox'],
      }),
      getInbox: build.query<GetInboxApiResponse, GetInboxApiArg>({
        query: () => ({url: `/inbox`}),
        providesTags: ['Inbox'],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: queryArg => ({
          url: `/inbox/conversations`,
          params: {
            offset: queryArg.offset,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Inbox'],
      }),
      listInboxEvents: build.query<
        ListInboxEventsApiResponse,
        ListInboxEventsApiArg
      >({
        query: () => ({url: `/inbox/events`}),
        providesTags: ['Inbox'],
      }),
      getSharedMatch: build.query<
        GetSharedMatchApiResponse,
        GetSharedMatchApiArg
      >({
        query: queryArg => ({url: `/shared-results/${queryArg.id}/match`}),
        providesTags: ['SharedResults'],
      }),
      declineSharedResult: build.mutation<
        DeclineSharedResultApiResponse,
        DeclineSharedResultApiArg
      >({
        query: queryArg => ({
          url: `/shared-results/${queryArg.id}/decline`,
          method: 'POST',
        }),
        invalidatesTags: ['SharedResults', 'Inbox'],
      }),
    }),
    overrideExisting: false,
  });
export {injectedRtkApi as api};
export type GetHealthApiResponse =
  /** status 200 The server is healthy. */ Health;
export type GetHealthApiArg = void;
export type RequestSignInCodeApiResponse =
  /** status 202 The code will be sent. */ SignInCodeReceipt;
export type RequestSignInCodeApiArg = {
  signInCodeRequest: SignInCodeRequest;
};
export type VerifySignInCodeApiResponse =
  /** status 200 The new session. */ Session;
export type VerifySignInCodeApiArg = {
  signInVerification: SignInVerification;
};
export type RefreshSessionApiResponse =
  /** status 200 The extended session. */ Session;
export type RefreshSessionApiArg = void;
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetMeApiResponse = /** status 200 The user. */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 The updated user. */ User;
export type UpdateMeApiArg = {
  profileInput: ProfileInput;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type PutSettingsApiResponse =
  /** status 200 The stored settings. */ Settings;
export type PutSettingsApiArg = {
  settings: Settings;
};
export type AcceptCommunityRulesApiResponse =
  /** status 200 The updated user. */ User;
export type AcceptCommunityRulesApiArg = void;
export type PutPushTokenApiResponse = unknown;
export type PutPushTokenApiArg = {
  pushToken: PushToken;
};
export type PutMatchesApiResponse =
  /** status 200 One result per record, in order. */ MatchBatchResult;
export type PutMatchesApiArg = {
  matchBatch: MatchBatch;
};
export type PutBreaksApiResponse =
  /** status 200 One result per record, in order. */ BreakBatchResult;
export type PutBreaksApiArg = {
  breakBatch: BreakBatch;
};
export type GetChangesApiResponse =
  /** status 200 One page, capped in bytes. */ Changes;
export type GetChangesApiArg = {
  /** The `cursor` of the previous page. Omit it to start over. */
  cursor?: string;
};
export type ListActiveMatchesApiResponse =
  /** status 200 At most one backup per device. */ ActiveMatchList;
export type ListActiveMatchesApiArg = void;
export type PutActiveMatchApiResponse = unknown;
export type PutActiveMatchApiArg = {
  id: string;
  activeMatch: ActiveMatch;
};
export type DeleteActiveMatchApiResponse = unknown;
export type DeleteActiveMatchApiArg = {
  id: string;
};
export type SearchVenuesApiResponse =
  /** status 200 One page of venues. */ VenuePage;
export type SearchVenuesApiArg = {
  lat: Latitude;
  lng: Longitude;
  /** Kilometres. */
  radius: number;
  offset?: number;
  limit?: number;
};
export type CreateVenueApiResponse = /** status 201 The new venue. */ Venue;
export type CreateVenueApiArg = {
  venueInput: VenueInput;
};
export type GetVenueApiResponse = /** status 200 The venue. */ Venue;
export type GetVenueApiArg = {
  id: string;
};
export type UpdateVenueApiResponse = /** status 200 The updated venue. */ Venue;
export type UpdateVenueApiArg = {
  id: string;
  venueInput: VenueInput;
};
export type CompleteVenueApiResponse =
  /** status 200 The updated venue. */ Venue;
export type CompleteVenueApiArg = {
  id: string;
  venueDetails: VenueDetails;
};
export type ConfirmVenueApiResponse =
  /** status 200 The confirmed venue. */ Venue;
export type ConfirmVenueApiArg = {
  id: string;
};
export type ListVenueInvitesApiResponse =
  /** status 200 Up to 100 invites. */ InviteList;
export type ListVenueInvitesApiArg = {
  id: string;
};
export type ListVenuePlayersApiResponse =
  /** status 200 One page of players. */ PlayerPage;
export type ListVenuePlayersApiArg = {
  id: string;
  offset?: number;
  limit?: number;
};
export type GetBreakBoardApiResponse =
  /** status 200 The entries, highest first. */ BreakBoard;
export type GetBreakBoardApiArg = {
  id: string;
};
export type SearchPlayersApiResponse =
  /** status 200 One page of players. */ PlayerPage;
export type SearchPlayersApiArg = {
  lat: Latitude;
  lng: Longitude;
  /** Kilometres. */
  radius: number;
  offset?: number;
  limit?: number;
};
export type GetPlayerApiResponse = /** status 200 The player. */ PlayerDetail;
export type GetPlayerApiArg = {
  id: string;
};
export type ListContactsApiResponse =
  /** status 200 The contacts, by name. */ PlayerReferenceList;
export type ListContactsApiArg = void;
export type ListBlockedPlayersApiResponse =
  /** status 200 The blocked players, by name. */ PlayerReferenceList;
export type ListBlockedPlayersApiArg = void;
export type BlockPlayerApiResponse = unknown;
export type BlockPlayerApiArg = {
  id: string;
};
export type UnblockPlayerApiResponse = unknown;
export type UnblockPlayerApiArg = {
  id: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type CreateInviteApiResponse = /** status 201 The invite. */ Invite;
export type CreateInviteApiArg = {
  inviteInput: InviteInput;
};
export type AcceptInviteApiResponse =
  /** status 200 The accepted invite. */ Invite;
export type AcceptInviteApiArg = {
  id: string;
};
export type DeclineInviteApiResponse =
  /** status 200 The declined invite. */ Invite;
export type DeclineInviteApiArg = {
  id: string;
};
export type CancelInviteApiResponse =
  /** status 200 The cancelled invite. */ Invite;
export type CancelInviteApiArg = {
  id: string;
};
export type SendMessageApiResponse = /** status 201 The message. */ Message;
export type SendMessageApiArg = {
  messageInput: MessageInput;
};
export type GetThreadApiResponse =
  /** status 200 One page of the thread. */ ThreadPage;
export type GetThreadApiArg = {
  id: string;
  /** The `nextBefore` of the previous page. */
  before?: string;
  limit?: number;
};
export type MarkThreadReadApiResponse = unknown;
export type MarkThreadReadApiArg = {
  id: string;
};
export type GetInboxApiResponse =
  /** status 200 The inbox without its conversations. */ Inbox;
export type GetInboxApiArg = void;
export type ListConversationsApiResponse =
  /** status 200 One page of conversations. */ ConversationPage;
export type ListConversationsApiArg = {
  offset?: number;
  limit?: number;
};
export type ListInboxEventsApiResponse =
  /** status 200 Up to 50 events. */ InboxEventList;
export type ListInboxEventsApiArg = void;
export type GetSharedMatchApiResponse = /** status 200 The snapshot. */ Match;
export type GetSharedMatchApiArg = {
  id: string;
};
export type DeclineSharedResultApiResponse = unknown;
export type DeclineSharedResultApiArg = {
  id: string;
};
export type Health = {
  status: string;
};
export type ErrorCode =
  | 'invalid_request'
  | 'body_too_large'
  | 'unauthorized'
  | 'forbidden'
  | 'not_found'
  | 'unavailable'
  | 'internal_error'
  | 'invalid_email'
  | 'invalid_code'
  | 'code_requested_too_often'
  | 'too_many_attempts'
  | 'account_suspended'
  | 'profile_required'
  | 'outside_country'
  | 'duplicate_venue'
  | 'detail_already_set'
  | 'already_confirmed_today'
  | 'venue_limit_reached'
  | 'player_unavailable'
  | 'self_not_allowed'
  | 'invite_ends_before_start'
  | 'invite_in_past'
  | 'invite_closed'
  | 'invite_limit_reached'
  | 'message_limit_reached'
  | 'report_limit_reached';
export type Country = 'UK' | 'CA' | 'US' | 'DE';
export type Latitude = number;
export type Longitude = number;
export type TableCount = number;
export type Phone = string;
export type Venue = {
  id: string;
  name: string;
  address: string;
  country: Country;
  lat: Latitude;
  lng: Longitude;
  tables?: TableCount;
  phone?: Phone;
  lastConfirmedAt?: string;
  /** Within 90 days. */
  confirmedRecently: boolean;
  /** The user added this venue. */
  canEdit: boolean;
  /** In searches. */
  distanceKm?: number;
  createdAt: string;
};
export type Error = {
  code: ErrorCode;
  message: string;
  field?: string;
  /** Set with status 429. */
  retryAfterSeconds?: number;
  duplicate?: Venue;
};
export type SignInCodeReceipt = {
  resendAfterSeconds: number;
};
export type SignInCodeRequest = {
  email: string;
};
export type Skill = 'beginner' | 'club' | 'advanced';
export type Settings = {
  voiceEnabled: boolean;
  /** A multiple of the normal speaking rate. */
  speechRate: number;
  units: 'km' | 'mi';
  language: 'system' | 'en' | 'de';
  updatedAt: string;
};
export type User = {
  id: string;
  email: string;
  displayName?: string;
  country?: Country;
  skill?: Skill;
  openToPlay: boolean;
  homeVenueId?: string;
  homeVenueName?: string;
  areaLat?: Latitude;
  areaLng?: Longitude;
  hasAcceptedRules: boolean;
  settings?: Settings;
  createdAt: string;
};
export type Session = {
  token: string;
  user: User;
};
export type SignInVerification = {
  email: string;
  /** Spaces are ignored. */
  code: string;
};
export type ProfileInput = {
  displayName: string;
  country: Country;
  skill: Skill;
  openToPlay: boolean;
  homeVenueId?: string | null;
  areaLat?: number | null;
  areaLng?: number | null;
};
export type PushToken = {
  token: string;
};
export type UploadStatus = 'accepted' | 'superseded' | 'refused';
export type Side = 'owner' | 'opponent';
export type NullableSide = ('owner' | 'opponent' | null) | null;
export type RedsLeft = number;
export type LowestColour = number | null;
export type RemainingOverride = number | null;
export type Shot = {
  kind:
    | 'pot'
    | 'foul'
    | 'endTurn'
    | 'freeBall'
    | 'playAgain'
    | 'replaceBalls'
    | 'removeRed'
    | 'editTable'
    | 'enteredBreak'
    | 'respotBlack'
    | 'rerack'
    | 'endFrame';
  value?: number;
  points?: number;
  redsLeft?: RedsLeft;
  lowestColour?: LowestColour;
  remainingOverride?: RemainingOverride;
  firstPlayer?: Side;
  winner?: Side;
};
export type FrameShots = Shot[][];
export type FrameNumber = number;
export type NotableMark = {
  frameNumber: FrameNumber;
  shotIndex: number;
};
export type MatchBase = {
  ownerName: string;
  opponentName: string;
  opponentUserId: string | null;
  venueId: string | null;
  venueName: string | null;
  /** Odd. */
  bestOf: number;
  redsStart: 6 | 10 | 15;
  firstBreaker: Side;
  handicapPlayer: NullableSide;
  handicapPoints: number;
  startedAt: string;
  frameShots: FrameShots;
  notableMarks: NotableMark[];
};
export type MatchStatus = 'finished' | 'abandoned';
export type FrameCount = number;
export type Score = number;
export type Frame = {
  number: FrameNumber;
  scoreOwner: Score;
  scoreOpponent: Score;
  winner: NullableSide;
  redsLeft: RedsLeft;
  lowestColour: LowestColour;
  remainingOverride: RemainingOverride;
};
export type Match = MatchBase & {
  status: MatchStatus;
  framesOwner: FrameCount;
  framesOpponent: FrameCount;
  highestScore: Score;
  highestBreakOwner: Score;
  highestBreakOpponent: Score;
  frames: Frame[];
  endedAt: string;
};
export type MatchRecord = {
  id: string;
  updatedAt: string;
  deleted: boolean;
  match?: Match;
};
export type MatchUploadResult = {
  id: string;
  status: UploadStatus;
  stored?: MatchRecord;
  error?: Error;
};
export type MatchBatchResult = {
  results: MatchUploadResult[];
};
export type MatchBatch = {
  matches: MatchRecord[];
};
export type BreakRecord = {
  id: string;
  updatedAt: string;
  deleted: boolean;
  points?: number;
  date?: string;
  note?: string;
  notable?: boolean;
  venueId?: string | null;
  venueName?: string | null;
  opponentName?: string | null;
  matchId?: string | null;
  frameNumber?: number | null;
  /** Pot counts from red to black. */
  ballCounts?: number[] | null;
};
export type BreakUploadResult = {
  id: string;
  status: UploadStatus;
  stored?: BreakRecord;
  error?: Error;
};
export type BreakBatchResult = {
  results: BreakUploadResult[];
};
export type BreakBatch = {
  breaks: BreakRecord[];
};
export type Changes = {
  matches: MatchRecord[];
  breaks: BreakRecord[];
  user?: User;
  cursor: string;
  hasMore: boolean;
  /** True if the request's cursor was ahead of the server, as after a database restore. This page then starts at the first change, and the client uploads its records again. */
  isCursorReset?: boolean;
};
export type ActiveMatch = MatchBase & {
  id: string;
  voiceEnabled: boolean;
  updatedAt: string;
};
export type ActiveMatchBackup = {
  deviceId: string;
  match: ActiveMatch;
};
export type ActiveMatchList = {
  backups: ActiveMatchBackup[];
};
export type NextOffset = number;
export type VenuePage = {
  venues: Venue[];
  nextOffset?: NextOffset;
};
export type VenueInput = {
  name: string;
  address?: string;
  country: Country;
  lat: Latitude;
  lng: Longitude;
  tables?: TableCount;
  phone?: Phone;
  allowDuplicate?: boolean;
};
export type VenueDetails = {
  tables?: TableCount;
  phone?: Phone;
};
export type PlayerReference = {
  id: string;
  displayName: string;
};
export type VenueReference = {
  id: string;
  name: string;
};
export type Invite = {
  id: string;
  from: PlayerReference;
  to?: PlayerReference;
  venue?: VenueReference;
  start: string;
  end: string;
  message: string;
  status: 'open' | 'accepted' | 'declined' | 'expired' | 'cancelled';
  createdAt: string;
};
export type InviteList = {
  invites: Invite[];
};
export type Player = {
  id: string;
  displayName: string;
  skill: Skill;
  bestBreak?: number;
};
export type PlayerPage = {
  players: Player[];
  nextOffset?: NextOffset;
};
export type BreakBoardEntry = {
  player: PlayerReference;
  points: number;
  date: string;
};
export type BreakBoard = {
  entries: BreakBoardEntry[];
};
export type PlayerDetail = Player & {
  country: Country;
  openToPlay: boolean;
  homeVenue?: VenueReference;
  matchCount: number;
  winCount: number;
  lossCount: number;
};
export type PlayerReferenceList = {
  players: PlayerReference[];
};
export type ReportInput = {
  subjectType: 'player' | 'message' | 'invite' | 'venue';
  subjectId: string;
  reason: 'abuse' | 'spam' | 'incorrect' | 'other';
  comment?: string;
};
export type InviteInput = {
  id: string;
  toId?: string;
  venueId?: string;
  start: string;
  end?: string;
  message?: string;
};
export type Message = {
  id: string;
  fromId: string;
  toId: string;
  body: string;
  sentAt: string;
  readAt?: string;
};
export type MessageInput = {
  id: string;
  toId: string;
  body: string;
};
export type ThreadPage = {
  player: PlayerReference;
  messages: Message[];
  invites: Invite[];
  nextBefore?: string;
};
export type SharedResult = {
  id: string;
  from: PlayerReference;
  status: MatchStatus;
  framesSender: number;
  framesRecipient: number;
  bestOf: number;
  venueName?: string;
  endedAt: string;
};
export type Inbox = {
  receivedInvites: Invite[];
  sentInvites: Invite[];
  upcomingGames: Invite[];
  sharedResults: SharedResult[];
  /** Unread messages. */
  unreadCount: number;
};
export type Conversation = {
  player: PlayerReference;
  lastMessage: Message;
  unreadCount: number;
};
export type ConversationPage = {
  conversations: Conversation[];
  nextOffset?: NextOffset;
};
export type InboxEvent = {
  type:
    | 'message'
    | 'invite'
    | 'inviteAccepted'
    | 'inviteDeclined'
    | 'inviteWithdrawn'
    | 'gameCancelled'
    | 'sharedResult'
    | 'threadRead';
  id: string;
  fromId: string;
};
export type InboxEventList = {
  events: InboxEvent[];
};
export const {
  useGetHealthQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRefreshSessionMutation,
  useDeleteSessionMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  usePutSettingsMutation,
  useAcceptCommunityRulesMutation,
  usePutPushTokenMutation,
  usePutMatchesMutation,
  usePutBreaksMutation,
  useGetChangesQuery,
  useListActiveMatchesQuery,
  usePutActiveMatchMutation,
  useDeleteActiveMatchMutation,
  useSearchVenuesQuery,
  useCreateVenueMutation,
  useGetVenueQuery,
  useUpdateVenueMutation,
  useCompleteVenueMutation,
  useConfirmVenueMutation,
  useListVenueInvitesQuery,
  useListVenuePlayersQuery,
  useGetBreakBoardQuery,
  useSearchPlayersQuery,
  useGetPlayerQuery,
  useListContactsQuery,
  useListBlockedPlayersQuery,
  useBlockPlayerMutation,
  useUnblockPlayerMutation,
  useCreateReportMutation,
  useCreateInviteMutation,
  useAcceptInviteMutation,
  useDeclineInviteMutation,
  useCancelInviteMutation,
  useSendMessageMutation,
  useGetThreadQuery,
  useMarkThreadReadMutation,
  useGetInboxQuery,
  useListConversationsQuery,
  useListInboxEventsQuery,
  useGetSharedMatchQuery,
  useDeclineSharedResultMutation,
} = injectedRtkApi;
