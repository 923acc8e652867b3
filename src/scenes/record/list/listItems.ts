import type {PlayerRecord} from 'domain/record/statistics';
import type {Break, MatchSummary} from 'domain/record/types';
import type {TranslationKey} from 'i18n';
import type {RecordSection} from '../useRecordViewModel';

/** A row's position in its card. */
interface GroupPosition {
  index: number;
  count: number;
}

export type RecordListItem =
  | {type: 'label'; key: TranslationKey}
  | {type: 'break'; key: string; savedBreak: Break; position: GroupPosition}
  | {type: 'match'; key: string; match: MatchSummary; position: GroupPosition};

function createBreakGroup(
  labelKey: TranslationKey,
  breaks: readonly Break[],
): RecordListItem[] {
  const rows = breaks.map((savedBreak, index): RecordListItem => ({
    type: 'break',
    key: savedBreak.id,
    savedBreak,
    position: {index, count: breaks.length},
  }));
  return rows.length === 0 ? [] : [{type: 'label', key: labelKey}, ...rows];
}

/** Lists the virtualised rows of `section`. The overview has none. */
export function createListItems(
  section: RecordSection,
  {matches, breaks}: PlayerRecord,
  topBreaks: readonly Break[],
): RecordListItem[] {
  switch (section) {
    case 'overview':
      return [];
    case 'breaks':
      return [
        ...createBreakGroup('record.breaks.topTen', topBreaks),
        ...createBreakGroup(
          'record.breaks.others',
          breaks.filter(savedBreak => !topBreaks.includes(savedBreak)),
        ),
      ];
    case 'matches':
      return matches.map((match, index) => ({
        type: 'match',
        key: match.id,
        match,
        position: {index, count: matches.length},
      }));
  }
}
