import {formatScore, getPlayerNames, type Frame} from 'domain/scoring';
import type {MatchReport} from './matchReport';
import {getFramesWon} from './outcomes';
import type {MatchSummary} from './types';

/** The translated parts of the text. */
export interface ShareLabels {
  /** The lines below the result, such as the date and the venue. */
  details: string[];
  formatFrame: (frameNumber: number) => string;
  unfinishedFrame: string;
  signature: string;
}

/** Formats the result, then one line for each frame with its significant breaks. */
export function formatShareText(
  summary: MatchSummary,
  report: MatchReport,
  labels: ShareLabels,
): string {
  const names = getPlayerNames(summary);

  function formatFrameLine({number, scores, winner}: Frame): string {
    const remarks = report.breaks
      .filter(({frameNumber}) => frameNumber === number)
      .map(({player, points}) => `${names[player]} ${points}`);
    if (winner === null) {
      remarks.push(labels.unfinishedFrame);
    }
    const line = `${labels.formatFrame(number)}: ${formatScore(scores)}`;
    return remarks.length === 0 ? line : `${line} (${remarks.join(', ')})`;
  }

  const result = `${names.owner} ${formatScore(getFramesWon(summary))} ${names.opponent}`;
  const paragraphs = [
    [result, ...labels.details],
    report.frames.map(formatFrameLine),
    [labels.signature],
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
