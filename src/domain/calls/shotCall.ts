import {
  getLeader,
  getOtherPlayer,
  type Frame,
  type MatchState,
  type PerPlayer,
  type Player,
  type Shot,
} from 'domain/scoring';
import {PHRASES, type CallLanguage} from './phrases';

interface CallOptions {
  names: PerPlayer<string>;
  language: CallLanguage;
}

function formatPlayerPoints(
  player: Player,
  points: number,
  {names, language}: CallOptions,
): string {
  return `${names[player]} ${PHRASES[language].formatNumber(points)}`;
}

/** Returns the player who received the latest points, from a pot or a penalty. */
function getLastScorer(frame: Frame): Player {
  const visit = frame.visits
    .filter(({points, foul}) => points > 0 || foul)
    .pop();
  if (!visit) {
    return frame.striker;
  }
  return visit.foul ? getOtherPlayer(visit.player) : visit.player;
}

function formatFrameScore(frame: Frame, options: CallOptions): string {
  const firstPlayer = getLeader(frame.scores) ?? getLastScorer(frame);
  return [firstPlayer, getOtherPlayer(firstPlayer)]
    .map(player => formatPlayerPoints(player, frame.scores[player], options))
    .join(', ');
}

function getLastVisitPoints(frame: Frame): number {
  return frame.visits[frame.visits.length - 1].points;
}

function formatShot(
  shot: Shot,
  frame: Frame,
  options: CallOptions,
): string | null {
  const phrases = PHRASES[options.language];
  switch (shot.kind) {
    case 'pot':
    case 'freeBall':
    case 'enteredBreak':
      return phrases.formatNumber(getLastVisitPoints(frame));
    case 'foul':
      return `${phrases.foul}, ${formatPlayerPoints(frame.striker, shot.value, options)}`;
    default:
      return null;
  }
}

function formatResult(
  {currentFrame, winner}: MatchState,
  {names, language}: CallOptions,
): string | null {
  const phrases = PHRASES[language];
  if (currentFrame.winner) {
    const result = winner ? phrases.frameAndMatch : phrases.frame;
    return `${result}, ${names[currentFrame.winner]}`;
  }
  return currentFrame.phase === 'respot' ? phrases.respottedBlack : null;
}

function hasEndedScoringVisit(shot: Shot, frame: Frame): boolean {
  return (
    shot.kind === 'foul' ||
    shot.kind === 'enteredBreak' ||
    (shot.kind === 'endTurn' && getLastVisitPoints(frame) > 0)
  );
}

/** Returns the single utterance for `shot`, or null when a referee says nothing. */
export function formatShotCall(
  shot: Shot,
  stateAfterShot: MatchState,
  options: CallOptions,
): string | null {
  const frame = stateAfterShot.currentFrame;
  const result = formatResult(stateAfterShot, options);
  const isScoreCalled = result !== null || hasEndedScoringVisit(shot, frame);
  const sentences = [
    formatShot(shot, frame, options),
    isScoreCalled ? formatFrameScore(frame, options) : null,
    result,
  ].filter(sentence => sentence !== null);
  return sentences.length > 0 ? sentences.join('. ') : null;
}
