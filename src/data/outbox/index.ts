export {
  draftChanged,
  messageRemoved,
  messageRetried,
  selectDraft,
  selectHasFailedMessage,
  selectUnsentMessages,
  type SendFailure,
  type UnsentMessage,
} from './slice';
export {queueDraft} from './thunks';
