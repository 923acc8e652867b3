import {buildActiveMatch} from '../../../dev/testing/shotNotation';
import {createMatchReport} from './matchReport';
import {createMatchSummary} from './savedMatch';
import {formatShareText} from './shareText';

function formatMatch(notation: string): string {
  const match = buildActiveMatch(notation, {opponentName: "O'Neil"});
  const report = createMatchReport(match);
  return formatShareText(
    createMatchSummary(match, report, 'finished'),
    report,
    {
      details: ['14 Mar 2025'],
      formatFrame: frameNumber => `Frame ${frameNumber}`,
      unfinishedFrame: 'unfinished',
      signature: 'Scored with Framecall',
    },
  );
}

describe('formatShareText', () => {
  it('lists the result, the details and each frame with its breaks', () => {
    expect(
      formatMatch('1 7 1 7 1 7 - 1 5 WIN_A | F4 WIN_A').split('\n'),
    ).toEqual([
      "Alex 2–0 O'Neil",
      '14 Mar 2025',
      '',
      "Frame 1: 24–6 (Alex 24, O'Neil 6)",
      'Frame 2: 4–0',
      '',
      'Scored with Framecall',
    ]);
  });

  it('marks an incomplete frame', () => {
    expect(formatMatch('F4')).toContain('Frame 1: 0–4 (unfinished)');
  });
});
