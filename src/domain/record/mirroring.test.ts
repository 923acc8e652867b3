import {generateMatch} from '../../../dev/testing/matchGenerator';
import {buildSavedMatch} from '../../../dev/testing/savedMatchBuilder';
import {mirrorMatch, type MirrorOptions} from './mirroring';
import {createSavedMatch} from './savedMatch';

const OPTIONS: MirrorOptions = {
  matchId: 'copy-id',
  senderId: 'sender-id',
  senderName: 'Alex H',
  recipientName: 'Joanna',
  savedAt: '2025-04-01T09:00:00.000Z',
};

describe('mirrorMatch', () => {
  it('makes the recipient the owner and the sender the opponent', () => {
    expect(mirrorMatch(buildSavedMatch('1'), OPTIONS).summary).toMatchObject({
      id: 'copy-id',
      ownerName: 'Joanna',
      opponentName: 'Alex H',
      opponentUserId: 'sender-id',
    });
  });

  it('swaps the scores and the winner of a conceded frame', () => {
    const {summary} = mirrorMatch(buildSavedMatch('1 7 - 1 WIN_A'), OPTIONS);

    expect(summary).toMatchObject({
      framesOwner: 0,
      framesOpponent: 1,
      frames: [{scoreOwner: 1, scoreOpponent: 8, winner: 'opponent'}],
    });
  });

  it("holds the recipient's breaks and not the sender's", () => {
    const {breaks} = mirrorMatch(
      buildSavedMatch('1 7 1 7 1 7 - 1 5 -'),
      OPTIONS,
    );

    expect(breaks).toMatchObject([
      {points: 6, matchId: 'copy-id', opponentName: 'Alex H', note: ''},
    ]);
  });

  it('keeps the handicap with the player who received it', () => {
    const original = buildSavedMatch('- 1 7', {
      handicapPlayer: 'opponent',
      handicapPoints: 20,
    });

    expect(mirrorMatch(original, OPTIONS).summary).toMatchObject({
      handicapPlayer: 'owner',
      highestScore: 8,
      frames: [{scoreOwner: 28, scoreOpponent: 0}],
    });
  });

  it('swaps who plays first on a respotted black', () => {
    const original = buildSavedMatch(`${'1 7 '.repeat(6)} 2 3 4 5 6 7 @B 7`, {
      redsStart: 6,
      handicapPlayer: 'opponent',
      handicapPoints: 75,
    });

    expect(mirrorMatch(original, OPTIONS).summary.frames).toMatchObject([
      {scoreOwner: 82, scoreOpponent: 75, winner: 'owner'},
    ]);
  });

  it('keeps an unfinished match unfinished', () => {
    const original = buildSavedMatch('1', {}, 'abandoned');

    expect(mirrorMatch(original, OPTIONS).summary.status).toBe('abandoned');
  });

  it('keeps the time at which the match ended', () => {
    const original = buildSavedMatch('1');

    expect(mirrorMatch(original, OPTIONS).summary.endedAt).toBe(
      original.summary.endedAt,
    );
  });

  it.each([1, 2, 3])('restores generated match %i when applied twice', seed => {
    const match = generateMatch(seed, {opponentUserId: 'recipient-id'});
    const original = createSavedMatch(match, 'finished', OPTIONS.savedAt);

    const restored = mirrorMatch(mirrorMatch(original, OPTIONS), {
      matchId: match.id,
      senderId: 'recipient-id',
      senderName: match.opponentName,
      recipientName: match.ownerName,
      savedAt: OPTIONS.savedAt,
    });

    expect(restored).toEqual(original);
  });
});
