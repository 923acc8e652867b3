import type {ActiveMatch} from 'domain/record/types';
import {
  canStartNextFrame,
  createTable,
  isShotLegal,
  listPossibleBreakPoints,
  replayMatch,
  type Frame,
  type MatchSetup,
  type Player,
  type RedsStart,
  type Shot,
} from 'domain/scoring';
import fc from 'fast-check';
import {buildActiveMatch, parseShots} from './shotNotation';

/** A fixed seed makes every run check the same cases. */
export const PROPERTY_SEED = 147;

const POTS = parseShots('1 2 3 4 5 6 7');
const OTHER_TAPS = parseShots(
  '- - F4 F5 F6 F7 FB AGAIN REPLACE REMOVE_RED @A @B',
);
const POT_WEIGHT = 6;
const MENU_SHOT_INTERVAL = 16;

const TAPPED_SHOTS = [
  ...Array.from({length: POT_WEIGHT}, () => POTS).flat(),
  ...OTHER_TAPS,
];

function listMenuShots(frame: Frame): Shot[] {
  const tables = [
    createTable(2),
    createTable(0, 2),
    createTable(0, 6),
    createTable(0, null),
  ];
  return [
    ...parseShots('RERACK WIN_A WIN_B'),
    ...tables.flatMap((table): Shot[] => [
      {kind: 'editTable', ...table, remainingOverride: null},
      {kind: 'editTable', ...table, remainingOverride: 30},
      {
        kind: 'enteredBreak',
        ...table,
        points: listPossibleBreakPoints(frame, table)[0] ?? 0,
      },
    ]),
  ];
}

/** Plays one legal shot for each of `choices`, starting frames as needed. */
function playMatch(setup: MatchSetup, choices: number[]): ActiveMatch {
  const match = buildActiveMatch('', setup);
  for (const choice of choices) {
    if (canStartNextFrame(replayMatch(match, match.frameShots))) {
      match.frameShots.push([]);
    }
    const {currentFrame, winner} = replayMatch(match, match.frameShots);
    if (winner) {
      break;
    }
    const candidates =
      choice % MENU_SHOT_INTERVAL === 0
        ? listMenuShots(currentFrame)
        : TAPPED_SHOTS;
    const legalShots = candidates.filter(shot =>
      isShotLegal(match, currentFrame, shot),
    );
    const index = Math.floor(choice / MENU_SHOT_INTERVAL) % legalShots.length;
    match.frameShots[currentFrame.number - 1].push(legalShots[index]);
  }
  return match;
}

const playerArbitrary = fc.constantFrom<Player>('owner', 'opponent');

const setupArbitrary = fc.record<MatchSetup>({
  bestOf: fc.constantFrom(1, 3, 5),
  redsStart: fc.constantFrom<RedsStart>(6, 10, 15),
  firstBreaker: playerArbitrary,
  handicapPlayer: fc.option(playerArbitrary, {freq: 2}),
  handicapPoints: fc.integer({min: 1, max: 100}),
});

const choicesArbitrary = fc.noBias(
  fc.array(fc.nat(), {minLength: 1, maxLength: 120, size: 'max'}),
);

/** Matches of one or more legal shots of any kind, stopped at an arbitrary shot. */
export const matchArbitrary: fc.Arbitrary<ActiveMatch> = fc
  .tuple(setupArbitrary, choicesArbitrary)
  .map(([setup, choices]) => playMatch(setup, choices));
