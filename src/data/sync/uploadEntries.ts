import {toApiError, type UploadStatus} from 'data/api';
import {isBodyRejected} from 'data/api/apiError';
import {commitChanges} from 'data/redux/record/persistence';
import type {
  RecordChanges,
  RecordEntry,
  Refusal,
} from 'data/redux/record/types';
import type {AppThunk, RootState} from 'data/redux/store';
import {recordsUploaded} from './slice';

/** A batch ends at this JSON length, which a weak connection sends in time. */
const TARGET_BATCH_LENGTH = 150_000;
/** Concurrent requests overlap their round trips and the server's validation. */
const MAX_CONCURRENT_BATCHES = 4;

interface UploadResult<ApiRecord> {
  status: UploadStatus;
  stored?: ApiRecord;
  error?: Refusal;
}

/** What differs between uploading matches and uploading breaks. */
export interface UploadAdapter<Content, ApiRecord> {
  maxBatchSize: number;
  selectEntry(state: RootState, id: string): RecordEntry<Content> | undefined;
  /** Resolves to null if `entry` cannot be uploaded. */
  encodeEntry(entry: RecordEntry<Content>): AppThunk<Promise<ApiRecord | null>>;
  putRecords(
    records: ApiRecord[],
  ): AppThunk<Promise<{results: UploadResult<ApiRecord>[]}>>;
  decodeRecords(records: ApiRecord[]): RecordChanges;
  createChanges(entries: RecordEntry<Content>[]): RecordChanges;
}

interface Upload<Content, ApiRecord> {
  entry: RecordEntry<Content>;
  record: ApiRecord;
}

/** Halves a batch that is rejected as a whole, until the cause is one record. */
function sendRecords<Content, ApiRecord>(
  adapter: UploadAdapter<Content, ApiRecord>,
  records: ApiRecord[],
): AppThunk<Promise<UploadResult<ApiRecord>[]>> {
  return async dispatch => {
    try {
      return (await dispatch(adapter.putRecords(records))).results;
    } catch (reason) {
      const error = toApiError(reason);
      if (!isBodyRejected(error)) {
        throw reason;
      }
      if (records.length === 1) {
        return [{status: 'refused', error}];
      }
      const middle = Math.ceil(records.length / 2);
      return [
        ...(await dispatch(sendRecords(adapter, records.slice(0, middle)))),
        ...(await dispatch(sendRecords(adapter, records.slice(middle)))),
      ];
    }
  };
}

/** Encodes and removes entries from the end of `stack` until a batch is full. */
function popBatch<Content, ApiRecord>(
  adapter: UploadAdapter<Content, ApiRecord>,
  stack: RecordEntry<Content>[],
): AppThunk<Promise<Upload<Content, ApiRecord>[]>> {
  return async dispatch => {
    const batch: Upload<Content, ApiRecord>[] = [];
    let batchLength = 0;
    while (
      batch.length < adapter.maxBatchSize &&
      batchLength < TARGET_BATCH_LENGTH
    ) {
      const entry = stack.pop();
      if (!entry) {
        break;
      }
      const record = await dispatch(adapter.encodeEntry(entry));
      if (record !== null) {
        batch.push({entry, record});
        batchLength += JSON.stringify(record).length;
      }
    }
    return batch;
  };
}

function uploadBatch<Content, ApiRecord>(
  adapter: UploadAdapter<Content, ApiRecord>,
  batch: Upload<Content, ApiRecord>[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (batch.length === 0) {
      return;
    }
    const records = batch.map(upload => upload.record);
    const results = await dispatch(sendRecords(adapter, records));
    const storedRecords: ApiRecord[] = [];
    const entries: RecordEntry<Content>[] = [];
    batch.forEach(({entry}, index) => {
      // An entry that was edited during its upload stays pending.
      if (adapter.selectEntry(getState(), entry.id) !== entry) {
        return;
      }
      const {stored, error} = results[index];
      if (error) {
        const refusal = {code: error.code, field: error.field};
        entries.push({...entry, syncState: 'refused', refusal});
      } else if (stored) {
        storedRecords.push(stored);
      } else {
        entries.push({...entry, syncState: 'synced'});
      }
    });
    // Both commits start in this tick, so no edit can come between them.
    await Promise.all([
      dispatch(commitChanges(adapter.createChanges(entries))),
      dispatch(commitChanges(adapter.decodeRecords(storedRecords))),
    ]);
    dispatch(recordsUploaded(batch.length));
  };
}

/**
 * Uploads `entries` without loading all shots at once. Each batch commits its own
 * results, so a failed one undoes no progress. Rejects with the first failure.
 */
export function uploadEntries<Content, ApiRecord>(
  adapter: UploadAdapter<Content, ApiRecord>,
  entries: RecordEntry<Content>[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const stack = [...entries].reverse();
    const activeUploads: Promise<unknown>[] = [];
    const errors: unknown[] = [];
    while (stack.length > 0 && errors.length === 0) {
      const batch = await dispatch(popBatch(adapter, stack));
      const upload = dispatch(uploadBatch(adapter, batch));
      activeUploads.push(upload.catch(error => errors.push(error)));
      if (activeUploads.length === MAX_CONCURRENT_BATCHES) {
        await activeUploads.shift();
      }
    }
    await Promise.all(activeUploads);
    if (errors.length > 0) {
      throw errors[0];
    }
  };
}
