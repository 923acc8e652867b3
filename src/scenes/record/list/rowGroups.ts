import type {RowGroup} from 'components/GroupedList';
import type {PlayerRecord} from 'domain/record/statistics';
import type {Break, MatchSummary} from 'domain/record/types';
import type {RecordSection} from '../useRecordViewModel';

export type RecordRow =
  | {type: 'break'; key: string; savedBreak: Break}
  | {type: 'match'; key: string; match: MatchSummary};

function createBreakRow(savedBreak: Break): RecordRow {
  return {type: 'break', key: savedBreak.id, savedBreak};
}

function createMatchRow(match: MatchSummary): RecordRow {
  return {type: 'match', key: match.id, match};
}

/** Lists the virtualised rows of `section`. The overview has none. */
export function listRowGroups(
  section: RecordSection,
  {matches, breaks}: PlayerRecord,
  topBreaks: readonly Break[],
): RowGroup<RecordRow>[] {
  switch (section) {
    case 'overview':
      return [];
    case 'breaks':
      return [
        {labelKey: 'record.breaks.topTen', rows: topBreaks.map(createBreakRow)},
        {
          labelKey: 'record.breaks.others',
          rows: breaks
            .filter(savedBreak => !topBreaks.includes(savedBreak))
            .map(createBreakRow),
        },
      ];
    case 'matches':
      return [{rows: matches.map(createMatchRow)}];
  }
}
