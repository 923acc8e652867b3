import {toApiError, type ApiError, type UploadStatus} from 'data/api';
import {commitChanges} from 'data/redux/record/persistence';
import type {
  RecordChanges,
  RecordEntry,
  Refusal,
} from 'data/redux/record/types';
import type {AppThunk, RootState} from 'data/redux/store';
import {recordsUploaded} from './slice';

/** A UTF-16 code unit takes at most 3 bytes, so a batch fits the API's 1 MiB. */
const MAX_BATCH_CODE_UNITS = 150_000;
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

function isBodyRejected(error: ApiError): boolean {
  return error.status === 413 || error.code === 'invalid_request';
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

function uploadBatches<Content, ApiRecord>(
  adapter: UploadAdapter<Content, ApiRecord>,
  batches: Upload<Content, ApiRecord>[][],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const requests = batches
      .map(batch => batch.map(upload => upload.record))
      .map(records => dispatch(sendRecords(adapter, records)));
    const results = (await Promise.all(requests)).flat();
    const storedRecords: ApiRecord[] = [];
    const entries: RecordEntry<Content>[] = [];
    batches.flat().forEach(({entry}, index) => {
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
    await Promise.all([
      dispatch(commitChanges(adapter.createChanges(entries))),
      dispatch(commitChanges(adapter.decodeRecords(storedRecords))),
    ]);
    dispatch(recordsUploaded(results.length));
  };
}

/** Uploads `entries` in capped batches, without loading all shots at once. */
export function uploadEntries<Content, ApiRecord>(
  adapter: UploadAdapter<Content, ApiRecord>,
  entries: RecordEntry<Content>[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    const fullBatches: Upload<Content, ApiRecord>[][] = [];
    let batch: Upload<Content, ApiRecord>[] = [];
    let batchLength = 0;
    for (const entry of entries) {
      const record = await dispatch(adapter.encodeEntry(entry));
      if (record === null) {
        continue;
      }
      const recordLength = JSON.stringify(record).length;
      const isBatchFull =
        batch.length === adapter.maxBatchSize ||
        batchLength + recordLength > MAX_BATCH_CODE_UNITS;
      if (isBatchFull && batch.length > 0) {
        fullBatches.push(batch);
        batch = [];
        batchLength = 0;
      }
      if (fullBatches.length === MAX_CONCURRENT_BATCHES) {
        await dispatch(uploadBatches(adapter, fullBatches.splice(0)));
      }
      batch.push({entry, record});
      batchLength += recordLength;
    }
    if (batch.length > 0) {
      await dispatch(uploadBatches(adapter, [...fullBatches, batch]));
    }
  };
}
