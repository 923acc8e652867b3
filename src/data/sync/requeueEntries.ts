import {commitEdit} from 'data/redux/record/thunks';
import type {
  BreakEntry,
  MatchEntry,
  RecordEntry,
} from 'data/redux/record/types';
import type {AppThunk} from 'data/redux/store';

function markPending<Content>(
  entry: RecordEntry<Content>,
): RecordEntry<Content> {
  return {...entry, syncState: 'pending', refusal: undefined};
}

/** Queues `entries` for another upload. They keep `updatedAt`, so a newer edit still wins. */
export function requeueEntries(entries: {
  matches: MatchEntry[];
  breaks: BreakEntry[];
}): AppThunk<Promise<void>> {
  return commitEdit({
    matches: entries.matches.map(markPending),
    breaks: entries.breaks.map(markPending),
  });
}
