import type {ActiveMatch} from 'domain/record/types';
import {createTable, getPlayerNames, replayMatch} from 'domain/scoring';
import {LEVEL_AFTER_BLACK, MAXIMUM} from '../../../dev/testing/frameFixtures';
import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import type {CallLanguage} from './phrases';
import {formatShotCall} from './shotCall';

function getLastCall(
  notation: string,
  overrides: Partial<ActiveMatch> = {},
  language: CallLanguage = 'en',
) {
  const match = buildActiveMatch(notation, overrides);
  const [lastShot] = match.frameShots.flat().slice(-1);
  return formatShotCall(lastShot, replayMatch(match, match.frameShots), {
    names: getPlayerNames(match),
    language,
  });
}

describe('English calls', () => {
  test.each([
    ['a pot gives the break total', '1 7 1 7 1 6', 'twenty-three'],
    ['a free ball gives the break total', 'F4 FB', 'one'],
    ['the end of a break gives the score', '1 7 -', 'Alex eight, Jo nil'],
    ['the leader is named first', '1 7 - 1 -', 'Alex eight, Jo one'],
    [
      'the last scorer is named first when level',
      '1 - 1 -',
      'Jo one, Alex one',
    ],
    [
      'a foul gives the penalty and the score',
      '1 7 F4',
      'Foul, Jo four. Alex eight, Jo four',
    ],
    [
      'a penalty that levels names its receiver first',
      '1 3 F4',
      'Foul, Jo four. Jo four, Alex four',
    ],
    [
      'a conceded frame gives the score and the winner',
      '1 7 WIN_A',
      'Alex eight, Jo nil. Frame, Alex',
    ],
    [
      'the deciding frame gives the match',
      'WIN_B | 1 WIN_B',
      'Jo one, Alex nil. Frame and match, Jo',
    ],
  ])('%s', (_title, notation, expectedCall) => {
    expect(getLastCall(notation)).toBe(expectedCall);
  });

  test.each([
    '-',
    '1 7 - -',
    'F4 -',
    'F4 AGAIN',
    'F4 REPLACE',
    'F4 REMOVE_RED',
    '1 RERACK',
  ])('the last shot of "%s" is silent', notation => {
    expect(getLastCall(notation)).toBeNull();
  });

  test('the pot that ends a frame gives the break, the score and the result', () => {
    expect(getLastCall(MAXIMUM)).toBe(
      'one hundred and forty-seven. Alex one hundred and forty-seven, Jo nil. Frame, Alex',
    );
  });

  test('a tie on the last black announces the respot', () => {
    expect(getLastCall(LEVEL_AFTER_BLACK, {redsStart: 6})).toBe(
      'eighteen. Jo thirty, Alex thirty. Respotted black',
    );
  });

  test('an entered break gives its points and the score', () => {
    const call = getLastCall('', {
      frameShots: [[{kind: 'enteredBreak', points: 24, ...createTable(12)}]],
    });

    expect(call).toBe('twenty-four. Alex twenty-four, Jo nil');
  });

  test('names are spoken unchanged', () => {
    expect(
      getLastCall('1 -', {ownerName: "O'Neil", opponentName: 'Jürgen'}),
    ).toBe("O'Neil one, Jürgen nil");
  });
});

describe('German calls', () => {
  test.each([
    ['1', 'eins'],
    ['1 7 1 7 1 6', 'dreiundzwanzig'],
    ['1 7 -', 'Alex acht, Jo null'],
    ['F5', 'Foul, Jo fünf. Jo fünf, Alex null'],
    ['WIN_B | 1 WIN_B', 'Jo eins, Alex null. Frame und Match, Jo'],
  ])('"%s" is called as "%s"', (notation, expectedCall) => {
    expect(getLastCall(notation, {}, 'de')).toBe(expectedCall);
  });
});
