export {decodeMatch} from './apiRecords';
export {
  resumeRemoteMatch,
  useRemoteMatches,
  type RemoteMatch,
} from './remoteMatches';
export {
  selectPendingCount,
  selectRecordSyncState,
  selectRefusedRecords,
  type RefusedRecord,
} from './selectors';
export {selectSyncStatus, type SyncStatus} from './slice';
export {retryRefusedRecords, syncNow} from './thunks';
