import {
  getOtherPlayer,
  getStartingScores,
  type Frame,
  type MatchSetup,
  type PerPlayer,
  type Visit,
} from 'domain/scoring';

export interface VisitItem {
  type: 'visit';
  key: string;
  frameNumber: number;
  visit: Visit;
  scoresAfter: PerPlayer<number>;
  /** The item's index among the `rowCount` visits shown for its frame. */
  rowIndex: number;
  rowCount: number;
}

export type HistoryItem =
  {type: 'frame'; key: string; frame: Frame} | VisitItem;

function listVisitItems(setup: MatchSetup, frame: Frame): VisitItem[] {
  const scoringVisits = frame.visits.filter(
    visit => visit.points > 0 || visit.foul,
  );
  const scores = getStartingScores(setup);
  const items: VisitItem[] = [];
  for (const [index, visit] of scoringVisits.entries()) {
    scores[visit.player] += visit.points;
    scores[getOtherPlayer(visit.player)] += visit.foul?.value ?? 0;
    items.unshift({
      type: 'visit',
      key: `${frame.number}-${index}`,
      frameNumber: frame.number,
      visit,
      scoresAfter: {...scores},
      rowIndex: scoringVisits.length - 1 - index,
      rowCount: scoringVisits.length,
    });
  }
  return items;
}

/** Lists each frame and its breaks and fouls, newest first. */
export function listHistoryItems(
  setup: MatchSetup,
  frames: readonly Frame[],
): HistoryItem[] {
  return [...frames].reverse().flatMap((frame): HistoryItem[] => {
    const visitItems = listVisitItems(setup, frame);
    return visitItems.length > 0 || frame.winner
      ? [{type: 'frame', key: `${frame.number}`, frame}, ...visitItems]
      : [];
  });
}
