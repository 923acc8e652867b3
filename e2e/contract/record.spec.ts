import {randomUUID} from 'node:crypto';
import {Agent} from 'node:http';
import {
  decodeBreakRecords,
  decodeMatch,
  encodeMatch,
  encodeTombstone,
} from 'data/sync/apiRecords';
import type {Break} from 'domain/record/types';
import dayjs from 'dayjs';
import {buildBreak} from '../../dev/testing/recordBuilders';
import {buildSavedMatch} from '../../dev/testing/savedMatchBuilder';
import {buildActiveMatch} from '../../dev/testing/shotNotation';
import {expect} from '../support/fixtures';
import {describeContract, test} from './fixtures';

const EARLIER = '2025-03-01T12:00:00.000Z';
const LATER = '2025-04-01T12:00:00.000Z';
const NOTATION = '1 7 F4 FB 5 - WIN_A';

function buildBatch(overrides: Partial<Break>) {
  return {breaks: [{...buildBreak(overrides), deleted: false}]};
}

describeContract(() => {
  const id = randomUUID();

  test('a match returns unchanged', async ({client}) => {
    const {summary, frameShots} = buildSavedMatch(NOTATION, {
      opponentName: "Jürgen O'Neil",
    });
    frameShots[0].unshift(
      {kind: 'enteredBreak', points: 8, redsLeft: 14, lowestColour: null},
      {
        kind: 'editTable',
        redsLeft: 9,
        lowestColour: null,
        remainingOverride: null,
      },
    );
    await client.put('/sync/matches', {
      matches: [encodeMatch({summary, frameShots})],
    });

    const [record] = (await client.get('/sync/changes')).data.matches;

    expect(decodeMatch(record, record.match)).toEqual({summary, frameShots});
  });

  test('a break returns unchanged', async ({client}) => {
    const content = buildBreak({note: 'Long red', notable: true});
    await client.put('/sync/breaks', buildBatch(content));

    const {breaks} = (await client.get('/sync/changes')).data;

    expect(decodeBreakRecords(breaks)).toMatchObject({breaks: [{content}]});
  });

  test('a retry is accepted and changes nothing', async ({client}) => {
    await client.put('/sync/breaks', buildBatch({id}));
    const {cursor} = (await client.get('/sync/changes')).data;

    const retry = await client.put('/sync/breaks', buildBatch({id}));

    const changes = await client.get('/sync/changes', {params: {cursor}});
    expect(retry.data.results).toEqual([{id, status: 'accepted'}]);
    expect(changes.data).toEqual({
      matches: [],
      breaks: [],
      cursor,
      hasMore: false,
    });
  });

  test('a pull with no changes takes under 1 KB, headers included', async ({
    client,
  }) => {
    await client.put('/sync/breaks', buildBatch({id}));
    const {cursor} = (await client.get('/sync/changes')).data;

    // A new agent opens a connection whose byte counters start at zero.
    const {request} = await client.get('/sync/changes', {
      params: {cursor},
      httpAgent: new Agent(),
    });

    const {bytesRead, bytesWritten} = request.socket;
    expect(bytesRead + bytesWritten).toBeLessThan(1000);
  });

  test('an older edit gets the stored record', async ({client}) => {
    await client.put(
      '/sync/breaks',
      buildBatch({id, note: 'newer', updatedAt: LATER}),
    );

    const {data} = await client.put(
      '/sync/breaks',
      buildBatch({id, updatedAt: EARLIER}),
    );

    expect(data.results).toMatchObject([
      {status: 'superseded', stored: {note: 'newer'}},
    ]);
  });

  test('a deletion beats a later edit', async ({client}) => {
    const edit = buildBatch({id, updatedAt: LATER});
    await client.put('/sync/breaks', edit);
    await client.put('/sync/breaks', {
      breaks: [encodeTombstone({id, updatedAt: EARLIER})],
    });

    const {data} = await client.put('/sync/breaks', edit);

    expect(data.results).toMatchObject([
      {status: 'superseded', stored: {deleted: true}},
    ]);
  });

  test('a deleted match covers a break that arrives late', async ({client}) => {
    await client.put('/sync/matches', {
      matches: [encodeTombstone({id, updatedAt: EARLIER})],
    });

    const {data} = await client.put('/sync/breaks', buildBatch({matchId: id}));

    expect(data.results).toMatchObject([
      {status: 'superseded', stored: {deleted: true}},
    ]);
  });

  test('a time a year ahead is clamped', async ({client}) => {
    const updatedAt = dayjs().add(1, 'year').toISOString();

    const {data} = await client.put('/sync/breaks', buildBatch({updatedAt}));

    expect(dayjs(data.results[0].stored.updatedAt).diff(dayjs(), 'hour')).toBe(
      0,
    );
  });

  test('an invalid record is refused and blocks no other', async ({client}) => {
    const breaks = [148, 147].flatMap(points => buildBatch({points}).breaks);

    const {data} = await client.put('/sync/breaks', {breaks});

    expect(data.results).toMatchObject([
      {status: 'refused', error: {code: 'invalid_request', field: 'points'}},
      {status: 'accepted'},
    ]);
  });

  test('a body over 1 MiB is refused', async ({client}) => {
    const response = await client.put(
      '/sync/breaks',
      buildBatch({note: 'x'.repeat(2 ** 20)}),
    );

    expect(response).toMatchObject({
      status: 413,
      data: {code: 'body_too_large'},
    });
  });

  test('a backup is listed until it is cleared', async ({client}) => {
    const match = buildActiveMatch('1 7');
    const listBackups = async () =>
      (await client.get('/sync/active-matches')).data.backups;
    await client.put(`/sync/active-matches/${id}`, match);
    expect(await listBackups()).toMatchObject([
      {deviceId: id, match: {frameShots: match.frameShots}},
    ]);

    await client.delete(`/sync/active-matches/${id}`);

    expect(await listBackups()).toEqual([]);
  });

  test('a backup of a saved match is ignored', async ({client}) => {
    await client.put('/sync/matches', {
      matches: [encodeMatch(buildSavedMatch(NOTATION, {id}))],
    });

    await client.put(
      `/sync/active-matches/${randomUUID()}`,
      buildActiveMatch('1', {id}),
    );

    expect((await client.get('/sync/active-matches')).data.backups).toEqual([]);
  });
});
