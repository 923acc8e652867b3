import {calculateStatistics} from 'domain/record/statistics';
import {buildBreak} from '../../../../dev/testing/recordBuilders';
import {createListItems} from './listItems';

function listBreakSection(pointValues: number[]) {
  const record = {
    matches: [],
    breaks: pointValues.map(points => buildBreak({points})),
  };
  const items = createListItems(
    'breaks',
    record,
    calculateStatistics(record).topBreaks,
  );
  return items.map(item =>
    item.type === 'break' ? item.savedBreak.points : item.key,
  );
}

describe('the Breaks section', () => {
  it('ranks the top ten, then lists the other breaks in record order', () => {
    expect(listBreakSection([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])).toEqual([
      'record.breaks.topTen',
      ...[12, 11, 10, 9, 8, 7, 6, 5, 4, 3],
      'record.breaks.others',
      ...[1, 2],
    ]);
  });

  it('omits the label of a group without breaks', () => {
    expect(listBreakSection([34])).toEqual(['record.breaks.topTen', 34]);
  });
});
