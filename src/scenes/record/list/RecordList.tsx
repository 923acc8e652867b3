import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
import {GroupedList, type GroupedListRef} from 'components/GroupedList';
import {MatchRow} from 'components/MatchRow';
import {RefreshControl} from 'components/RefreshControl';
import {isRecordEmpty} from 'domain/record/statistics';
import {Overview} from '../overview/Overview';
import {
  NoBreaksState,
  NoFilterResultsState,
  NoMatchesState,
} from '../parts/emptyStates';
import {RedsFilter} from '../parts/RedsFilter';
import {styles} from '../styles';
import {BackupSummary} from '../sync/BackupSummary';
import {SyncNotices} from '../sync/SyncNotices';
import type {RecordViewModel} from '../useRecordViewModel';
import {listRowGroups, type RecordRow} from './rowGroups';
import {SavedBreakRow} from './SavedBreakRow';

interface RecordListProps {
  viewModel: RecordViewModel;
}

function renderRow(row: RecordRow) {
  return row.type === 'match' ? (
    <MatchRow match={row.match} />
  ) : (
    <SavedBreakRow savedBreak={row.savedBreak} />
  );
}

/** The content of a section that has no rows. */
function StaticContent({viewModel}: RecordListProps) {
  const {section, redsFilter, filteredRecord, statistics} = viewModel;
  if (redsFilter !== null && isRecordEmpty(filteredRecord)) {
    return (
      <NoFilterResultsState
        redsStart={redsFilter}
        onClear={() => viewModel.setRedsFilter(null)}
      />
    );
  }
  switch (section) {
    case 'overview':
      return (
        <Overview
          record={filteredRecord}
          statistics={statistics}
          redsFilter={redsFilter}
        />
      );
    case 'breaks':
      return <NoBreaksState />;
    case 'matches':
      return <NoMatchesState />;
  }
}

export function RecordList({viewModel}: RecordListProps): ReactElement {
  const {section, filteredRecord, statistics} = viewModel;
  const listRef = useRef<GroupedListRef<RecordRow>>(null);
  useScrollToTop(listRef);
  const groups = useMemo(
    () => listRowGroups(section, filteredRecord, statistics.topBreaks),
    [section, filteredRecord, statistics],
  );
  return (
    <GroupedList
      ref={listRef}
      testID="record-list"
      groups={groups}
      renderRow={renderRow}
      refreshControl={
        viewModel.canRefresh ? (
          <RefreshControl
            refreshing={viewModel.isRefreshing}
            onRefresh={viewModel.refreshRecord}
          />
        ) : undefined
      }
      ListHeaderComponent={
        <View style={styles.notices}>
          {viewModel.hasMatches && (
            <RedsFilter
              value={viewModel.redsFilter}
              onChange={viewModel.setRedsFilter}
            />
          )}
          <SyncNotices />
        </View>
      }
      ListEmptyComponent={<StaticContent viewModel={viewModel} />}
      ListFooterComponent={BackupSummary}
      ListFooterComponentStyle={styles.listFooter}
    />
  );
}
