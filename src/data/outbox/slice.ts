import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {toApiError} from 'data/api';
import {pagedApi} from 'data/community/pagedEndpoints';
import {z} from 'zod';

const sendFailureSchema = z.discriminatedUnion('reason', [
  z.object({reason: z.enum(['connection', 'recipientUnavailable', 'refused'])}),
  z.object({reason: z.literal('rateLimit'), retryAt: z.string()}),
]);

const unsentMessageSchema = z.object({
  id: z.string(),
  toId: z.string(),
  /** Undefined if a deep link opened the thread of a stranger offline. */
  toName: z.string().optional(),
  body: z.string(),
  /** Null while the message is queued or in flight. */
  failure: sendFailureSchema.nullable(),
});

export const outboxSchema = z.object({
  draftsByPlayerId: z.record(z.string(), z.string()),
  /** Oldest first. */
  messages: z.array(unsentMessageSchema),
});

export type SendFailure = z.infer<typeof sendFailureSchema>;
export type UnsentMessage = z.infer<typeof unsentMessageSchema>;
type OutboxState = z.infer<typeof outboxSchema>;

const initialState: OutboxState = {draftsByPlayerId: {}, messages: []};
const {blockPlayer, threadPages} = pagedApi.endpoints;

function setFailure(
  state: OutboxState,
  id: string,
  failure: SendFailure | null,
): void {
  const message = state.messages.find(candidate => candidate.id === id);
  if (message) {
    message.failure = failure;
  }
}

function removeThread(state: OutboxState, playerId: string): void {
  delete state.draftsByPlayerId[playerId];
  state.messages = state.messages.filter(({toId}) => toId !== playerId);
}

/** Text that the server has not stored: each thread's draft and its unsent messages. */
const slice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    draftChanged(
      state,
      {payload}: PayloadAction<{playerId: string; text: string}>,
    ) {
      state.draftsByPlayerId[payload.playerId] = payload.text;
    },
    messageQueued(state, {payload: message}: PayloadAction<UnsentMessage>) {
      state.messages.push(message);
      delete state.draftsByPlayerId[message.toId];
    },
    messageFailed(
      state,
      {payload}: PayloadAction<{id: string; failure: SendFailure}>,
    ) {
      setFailure(state, payload.id, payload.failure);
    },
    messageRetried(state, {payload: id}: PayloadAction<string>) {
      setFailure(state, id, null);
    },
    messageRemoved(state, {payload: id}: PayloadAction<string>) {
      state.messages = state.messages.filter(message => message.id !== id);
    },
    connectionFailuresRetried(state) {
      for (const message of state.messages) {
        if (message.failure?.reason === 'connection') {
          message.failure = null;
        }
      }
    },
  },
  extraReducers: builder =>
    builder
      // A message whose response was lost appears in its thread nevertheless.
      .addMatcher(threadPages.matchFulfilled, (state, {payload}) => {
        const storedIds = payload.pages[0].messages.map(({id}) => id);
        state.messages = state.messages.filter(
          ({id}) => !storedIds.includes(id),
        );
      })
      // The thread of an unavailable player has no controls to delete its text.
      .addMatcher(threadPages.matchRejected, (state, {payload, meta}) => {
        if (toApiError(payload).code === 'not_found') {
          removeThread(state, meta.arg.originalArgs);
        }
      })
      .addMatcher(blockPlayer.matchFulfilled, (state, {meta}) => {
        removeThread(state, meta.arg.originalArgs.id);
      }),
  selectors: {
    selectDraft: (state, playerId: string) =>
      state.draftsByPlayerId[playerId] ?? '',
    selectUnsentMessages: state => state.messages,
    selectNextQueuedMessage: state =>
      state.messages.find(message => message.failure === null),
    selectHasConnectionFailure: state =>
      state.messages.some(({failure}) => failure?.reason === 'connection'),
    selectHasFailedMessage: (state, playerId: string) =>
      state.messages.some(({toId, failure}) => toId === playerId && failure),
  },
});

export const outboxReducer = slice.reducer;
export const {
  connectionFailuresRetried,
  draftChanged,
  messageFailed,
  messageQueued,
  messageRemoved,
  messageRetried,
} = slice.actions;
export const {
  selectDraft,
  selectHasConnectionFailure,
  selectHasFailedMessage,
  selectNextQueuedMessage,
  selectUnsentMessages,
} = slice.selectors;
