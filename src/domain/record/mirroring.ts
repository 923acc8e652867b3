import {getOtherPlayer, type Shot} from 'domain/scoring';
import {createSavedMatch} from './savedMatch';
import type {SavedMatch, Timestamp} from './types';

export interface MirrorOptions {
  /** The ID that the server assigned to the recipient's copy. */
  matchId: string;
  senderId: string;
  senderName: string;
  recipientName: string;
  savedAt: Timestamp;
}

/** Other shots name no player, so they follow from the swapped first breaker. */
function mirrorShot(shot: Shot): Shot {
  switch (shot.kind) {
    case 'respotBlack':
      return {kind: shot.kind, firstPlayer: getOtherPlayer(shot.firstPlayer)};
    case 'endFrame':
      return {kind: shot.kind, winner: getOtherPlayer(shot.winner)};
    default:
      return shot;
  }
}

/** Returns the sender's match as the recipient would have saved it. */
export function mirrorMatch(
  {summary, frameShots}: Pick<SavedMatch, 'summary' | 'frameShots'>,
  options: MirrorOptions,
): SavedMatch {
  const mirroredMatch = {
    ...summary,
    id: options.matchId,
    ownerName: options.recipientName,
    opponentName: options.senderName,
    opponentUserId: options.senderId,
    firstBreaker: getOtherPlayer(summary.firstBreaker),
    handicapPlayer:
      summary.handicapPlayer && getOtherPlayer(summary.handicapPlayer),
    frameShots: frameShots.map(shots => shots.map(mirrorShot)),
    updatedAt: summary.endedAt,
  };
  return createSavedMatch(mirroredMatch, summary.status, options.savedAt);
}
