import {calculateStatistics} from 'domain/record/statistics';
import {buildBreak} from '../../../../dev/testing/recordBuilders';
import {listRowGroups} from './rowGroups';

function buildExpectedRows(pointValues: number[]) {
  return pointValues.map(points => ({savedBreak: {points}}));
}

test('Breaks ranks the top ten, then lists the other breaks in record order', () => {
  const breaks = Array.from({length: 12}, (_, index) =>
    buildBreak({points: index + 1}),
  );
  const record = {matches: [], breaks};

  const groups = listRowGroups(
    'breaks',
    record,
    calculateStatistics(record).topBreaks,
  );

  expect(groups).toMatchObject([
    {
      labelKey: 'record.breaks.topTen',
      rows: buildExpectedRows([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]),
    },
    {labelKey: 'record.breaks.others', rows: buildExpectedRows([1, 2])},
  ]);
});
