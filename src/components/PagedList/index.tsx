import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListGroupItem} from 'components/ListGroup';
import {RefreshControl} from 'components/RefreshControl';
import {usePullToRefresh} from 'components/RefreshControl/usePullToRefresh';
import {SkeletonList} from 'components/Skeleton';
import type {Paging} from 'data/api/paging';
import {spacing} from 'theme';

interface PagedListProps<Row> {
  rows: Row[];
  getKey: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  paging: Pick<Paging, 'hasMore' | 'loadMore' | 'reload'>;
  /** Scrolls with the rows. */
  header: ReactNode;
  emptyState?: ReactElement | null;
  testID?: string;
}

/** A virtualised ListGroup that loads the next page at its end, with pull to refresh. */
export function PagedList<Row>({
  rows,
  getKey,
  renderRow,
  paging,
  header,
  emptyState,
  testID,
}: PagedListProps<Row>): ReactElement {
  const {isRefreshing, refresh} = usePullToRefresh(paging.reload);
  return (
    <FlashList
      testID={testID}
      data={rows}
      keyExtractor={getKey}
      renderItem={({item, index}) => (
        <ListGroupItem index={index} count={rows.length}>
          {renderRow(item)}
        </ListGroupItem>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <View style={styles.footer}>
          {paging.hasMore && <SkeletonList rowCount={1} />}
        </View>
      }
      keyboardShouldPersistTaps="handled"
      // A reload can reorder the rows, and the header must not move.
      maintainVisibleContentPosition={{disabled: true}}
      showsVerticalScrollIndicator={false}
      onEndReached={paging.loadMore}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {paddingVertical: spacing.sm},
});
