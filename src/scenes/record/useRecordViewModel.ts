import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {usePullToRefresh} from 'components/RefreshControl/usePullToRefresh';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectFilteredRecord,
  selectPlayerRecord,
  selectStatistics,
} from 'data/redux/statistics';
import {selectIsSignedIn} from 'data/session';
import {selectSyncStatus, syncNow} from 'data/sync';
import {
  isRecordEmpty,
  type PlayerRecord,
  type RecordStatistics,
} from 'domain/record/statistics';
import type {RedsStart} from 'domain/scoring';

export const RECORD_SECTIONS = ['overview', 'breaks', 'matches'] as const;
export type RecordSection = (typeof RECORD_SECTIONS)[number];

export interface RecordViewModel {
  /** Whether the whole record is empty, regardless of the filter. */
  isEmpty: boolean;
  /** Whether an empty record may still be filled by a download. */
  isLoading: boolean;
  /** Without a match, nothing has a number of reds to filter by. */
  hasMatches: boolean;
  section: RecordSection;
  setSection: (section: RecordSection) => void;
  redsFilter: RedsStart | null;
  setRedsFilter: (redsStart: RedsStart | null) => void;
  filteredRecord: PlayerRecord;
  statistics: RecordStatistics;
  canRefresh: boolean;
  isRefreshing: boolean;
  refreshRecord: () => void;
  addBreak: () => void;
}

/** Resets when `entryCount` grows, because the filter could hide the new entry. */
function useRedsFilter(entryCount: number) {
  const [redsFilter, setRedsFilter] = useState<RedsStart | null>(null);
  const [previousEntryCount, setPreviousEntryCount] = useState(entryCount);
  if (entryCount !== previousEntryCount) {
    setPreviousEntryCount(entryCount);
    if (entryCount > previousEntryCount) {
      setRedsFilter(null);
    }
  }
  return {redsFilter, setRedsFilter};
}

export function useRecordViewModel(): RecordViewModel {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [section, setSection] = useState<RecordSection>('overview');
  const record = useAppSelector(selectPlayerRecord);
  const {redsFilter, setRedsFilter} = useRedsFilter(
    record.matches.length + record.breaks.length,
  );
  const {isRefreshing, refresh} = usePullToRefresh(() => dispatch(syncNow()));
  const isEmpty = isRecordEmpty(record);
  const isDownloading = useAppSelector(
    state => selectSyncStatus(state).phase === 'downloading',
  );
  const filteredRecord = useAppSelector(state =>
    selectFilteredRecord(state, redsFilter),
  );
  const statistics = useAppSelector(state =>
    selectStatistics(state, redsFilter),
  );
  const canRefresh = useAppSelector(selectIsSignedIn);

  return {
    isEmpty,
    isLoading: isEmpty && isDownloading && !isRefreshing,
    hasMatches: record.matches.length > 0,
    section,
    setSection,
    redsFilter,
    setRedsFilter,
    filteredRecord,
    statistics,
    canRefresh,
    isRefreshing,
    refreshRecord: refresh,
    addBreak: () => navigation.navigate('BreakForm'),
  };
}
