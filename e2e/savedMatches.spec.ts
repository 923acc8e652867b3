import fc from 'fast-check';
import {encodeMatch} from 'data/sync/apiRecords';
import {createSavedMatch} from 'domain/record/savedMatch';
import {buildSavedMatch, VISIT_OF_155} from '../dev/testing/savedMatchBuilder';
import {matchArbitrary, PROPERTY_SEED} from '../dev/testing/scoringArbitraries';
import {createAccount} from './support/accounts';
import {expect, test} from './support/fixtures';

const savedMatches = [
  buildSavedMatch(''),
  buildSavedMatch(VISIT_OF_155),
  buildSavedMatch(`${'WIN_A | WIN_B |'.repeat(17)} WIN_A`, {bestOf: 35}),
  ...fc
    .sample(matchArbitrary, {seed: PROPERTY_SEED, numRuns: 100})
    .map(match => createSavedMatch(match, 'finished', match.updatedAt)),
];

test('the server accepts matches with every kind of shot', async () => {
  const {api} = await createAccount();
  const matches = savedMatches.map(encodeMatch);

  const response = await api.put('/sync/matches', {matches});

  expect(response.data.results).toEqual(
    matches.map(({id}) => ({id, status: 'accepted'})),
  );
});

test('the server accepts every break that saving a match creates', async () => {
  const {api} = await createAccount();
  const breaks = savedMatches
    .flatMap(savedMatch => savedMatch.breaks)
    .map(savedBreak => ({...savedBreak, deleted: false}));

  const response = await api.put('/sync/breaks', {breaks});

  expect(response.data.results).toEqual(
    breaks.map(({id}) => ({id, status: 'accepted'})),
  );
});
