import dayjs from 'dayjs';
import type {ActiveMatch} from 'domain/record/types';
import {
  RED,
  canStartNextFrame,
  createFrame,
  getMatchState,
  getOtherPlayer,
  getSnookersNeeded,
  isShotLegal,
  listBreaks,
  replayFrame,
  type ColourValue,
  type FoulValue,
  type Frame,
  type MatchSetup,
  type PerPlayer,
  type Shot,
} from 'domain/scoring';
import {applyShot} from 'domain/scoring/applyShot';
import {v5 as deriveUuid} from 'uuid';
import {buildActiveMatch} from './shotNotation';

/** Returns a number in [0, 1). */
export type Random = () => number;

const MATCH_ID_NAMESPACE = '7c1f0d0e-5b0a-4a53-9d5e-2f6c8b1a4e37';
const CLUB_POT_RATE = 0.58;
const FOUL_RATE_PER_MISS = 0.1;
const FOLLOW_UP_RATE = 0.25;
const SNOOKER_COUNT_TO_CONCEDE = 4;
const NOTABLE_BREAK_POINTS = 40;
const SECONDS_PER_SHOT = 25;

// A repeated entry is picked proportionally more often.
const WEIGHTED_COLOURS: ColourValue[] = [2, 3, 4, 5, 5, 5, 6, 6, 7, 7, 7, 7];
const WEIGHTED_FOUL_VALUES: FoulValue[] = [4, 4, 4, 4, 4, 4, 5, 6, 7];
const FOLLOW_UPS: Shot[] = [
  {kind: 'freeBall'},
  {kind: 'playAgain'},
  {kind: 'replaceBalls'},
  {kind: 'removeRed'},
];

/** Creates a Park-Miller generator. Equal seeds give equal sequences. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  // Hashing keeps the sequences of consecutive seeds uncorrelated.
  const seedHash = deriveUuid(`${seed}`, MATCH_ID_NAMESPACE);
  let state = parseInt(seedHash.slice(0, 7), 16) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

export function pickRandom<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

/** The result can be illegal, such as a foul of 4 with the pink on. */
function proposeShot(random: Random, frame: Frame, potRate: number): Shot {
  if (frame.phase === 'respot') {
    return {kind: 'respotBlack', firstPlayer: frame.striker};
  }
  const snookers = getSnookersNeeded(frame);
  if (
    snookers?.player === frame.striker &&
    snookers.count >= SNOOKER_COUNT_TO_CONCEDE
  ) {
    return {kind: 'endFrame', winner: getOtherPlayer(frame.striker)};
  }
  if (frame.positionBeforeFoul && random() < FOLLOW_UP_RATE) {
    return pickRandom(random, FOLLOW_UPS);
  }
  if (random() < potRate) {
    const value = frame.isColourPending
      ? pickRandom(random, WEIGHTED_COLOURS)
      : (frame.lowestColour ?? RED);
    return {kind: 'pot', value};
  }
  return random() < FOUL_RATE_PER_MISS
    ? {kind: 'foul', value: pickRandom(random, WEIGHTED_FOUL_VALUES)}
    : {kind: 'endTurn'};
}

function generateFrameShots(
  random: Random,
  setup: MatchSetup,
  frameNumber: number,
  potRates: PerPlayer<number>,
): Shot[] {
  const frame = createFrame(setup, frameNumber);
  const shots: Shot[] = [];
  while (frame.phase !== 'finished') {
    const shot = proposeShot(random, frame, potRates[frame.striker]);
    if (isShotLegal(setup, frame, shot)) {
      applyShot(setup, frame, shot, shots.length);
      shots.push(shot);
    }
  }
  return shots;
}

/**
 * Generates a decided match between two club players. `seed` determines its ID
 * and shots, and `potRates` is each player's probability of making a pot.
 */
export function generateMatch(
  seed: number,
  overrides: Partial<ActiveMatch> = {},
  potRates: PerPlayer<number> = {owner: CLUB_POT_RATE, opponent: CLUB_POT_RATE},
): ActiveMatch {
  const random = createRandom(seed);
  const id = deriveUuid(`${seed}`, MATCH_ID_NAMESPACE);
  const match = buildActiveMatch('', {id, ...overrides});

  const frameShots: Shot[][] = [];
  const frames: Frame[] = [];
  do {
    const frameNumber = frames.length + 1;
    const shots = generateFrameShots(random, match, frameNumber, potRates);
    frameShots.push(shots);
    frames.push(replayFrame(match, frameNumber, shots));
  } while (canStartNextFrame(getMatchState(match, frames)));

  return {
    ...match,
    frameShots,
    notableMarks: frames
      .flatMap(listBreaks)
      .filter(({points}) => points >= NOTABLE_BREAK_POINTS)
      .map(({frameNumber, shotIndex}) => ({frameNumber, shotIndex})),
    updatedAt: dayjs(match.startedAt)
      .add(frameShots.flat().length * SECONDS_PER_SHOT, 'second')
      .toISOString(),
  };
}
