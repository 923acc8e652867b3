import {useScrollToTop} from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {useMemo, useRef, type ReactElement} from 'react';
import {View} from 'react-native';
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
import {createListItems, type RecordListItem} from './listItems';
import {RecordListRow} from './RecordListRow';

interface RecordListProps {
  viewModel: RecordViewModel;
}

function renderItem({item, index}: ListRenderItemInfo<RecordListItem>) {
  return <RecordListRow item={item} index={index} />;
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
  const listRef = useRef<FlashListRef<RecordListItem>>(null);
  useScrollToTop(listRef);
  const items = useMemo(
    () => createListItems(section, filteredRecord, statistics.topBreaks),
    [section, filteredRecord, statistics],
  );
  return (
    <FlashList
      ref={listRef}
      testID="record-list"
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // A newly saved match must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.listContent}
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
          <RedsFilter
            value={viewModel.redsFilter}
            onChange={viewModel.setRedsFilter}
          />
          <SyncNotices />
        </View>
      }
      ListEmptyComponent={<StaticContent viewModel={viewModel} />}
      ListFooterComponent={BackupSummary}
      ListFooterComponentStyle={styles.listFooter}
    />
  );
}
