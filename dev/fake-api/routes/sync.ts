import type {
  BreakBatch,
  BreakBatchResult,
  BreakRecord,
  Changes,
  MatchBatch,
  MatchBatchResult,
  MatchRecord,
} from 'data/api/generated';
import type {Router} from 'express';
import {authenticateRequest, HttpError} from '../http';
import {storeRecord, toTombstone, type UploadResult} from '../records';
import type {Account, FakeState, RecordRow} from '../state';

/** Far below the real server's cap, so that tests reach a second page. */
const PAGE_SIZE = 50;

function checkBatchSize(field: string, records: unknown[], maxSize: number) {
  if (records.length > maxSize) {
    throw new HttpError(400, 'invalid_request', {field});
  }
}

function refuseRecord(id: string, field: string): UploadResult {
  const message = `${field} is missing or out of range.`;
  return {
    id,
    status: 'refused',
    error: {code: 'invalid_request', field, message},
  };
}

function putMatch(account: Account, record: MatchRecord): UploadResult {
  if (!record.deleted && (record.match?.bestOf ?? 0) % 2 === 0) {
    return refuseRecord(record.id, 'match.bestOf');
  }
  const result = storeRecord(account, account.matches, record);
  if (record.deleted) {
    [...account.breaks.values()]
      .filter(row => row.record.matchId === record.id)
      .forEach(row =>
        storeRecord(account, account.breaks, toTombstone(row.record)),
      );
  }
  return result;
}

function putBreak(account: Account, record: BreakRecord): UploadResult {
  const {id, deleted, points = 0, matchId} = record;
  if (!deleted && (points < 1 || points > 147)) {
    return refuseRecord(id, 'points');
  }
  if (matchId && account.matches.get(matchId)?.record.deleted) {
    storeRecord(account, account.breaks, toTombstone(record));
    return {id, status: 'superseded', stored: account.breaks.get(id)?.record};
  }
  return storeRecord(account, account.breaks, record);
}

function getChanges(account: Account, cursor: number): Changes {
  if (cursor > account.changeCount) {
    return {...getChanges(account, 0), isCursorReset: true};
  }
  const nextCursor = Math.min(cursor + PAGE_SIZE, account.changeCount);
  const isInPage = (changeNumber: number) =>
    changeNumber > cursor && changeNumber <= nextCursor;
  const listRecords = <ApiRecord>(table: Map<string, RecordRow<ApiRecord>>) =>
    [...table.values()]
      .filter(row => isInPage(row.changeNumber))
      .map(row => row.record);
  return {
    matches: listRecords(account.matches),
    breaks: listRecords(account.breaks),
    user: isInPage(account.userChangeNumber) ? account.user : undefined,
    cursor: String(nextCursor),
    hasMore: nextCursor < account.changeCount,
  };
}

export function addSyncRoutes(router: Router, state: FakeState): void {
  router.put('/sync/matches', (request, response) => {
    const account = authenticateRequest(state, request);
    const {matches}: MatchBatch = request.body;
    checkBatchSize('matches', matches, 200);
    const results = matches.map(record => putMatch(account, record));
    response.json({results} satisfies MatchBatchResult);
  });

  router.put('/sync/breaks', (request, response) => {
    const account = authenticateRequest(state, request);
    const {breaks}: BreakBatch = request.body;
    checkBatchSize('breaks', breaks, 1000);
    const results = breaks.map(record => putBreak(account, record));
    response.json({results} satisfies BreakBatchResult);
  });

  router.get('/sync/changes', (request, response) => {
    const account = authenticateRequest(state, request);
    response.json(getChanges(account, Number(request.query.cursor ?? 0)));
  });
}
