import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useMemo, type ReactElement, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListGroupItem} from 'components/ListGroup';
import {SectionLabel} from 'components/SectionLabel';
import {useTranslation, type TranslationKey} from 'i18n';
import {spacing} from 'theme';

interface RowIdentity {
  /** Rows of one type recycle each other's views. */
  type: string;
  key: string;
}

export interface RowGroup<Row> {
  labelKey?: TranslationKey;
  rows: Row[];
}

type ListItem<Row> =
  {labelKey: TranslationKey} | {row: Row; rowIndex: number; rowCount: number};

export type GroupedListRef<Row> = FlashListRef<ListItem<Row>>;

interface GroupedListProps<Row> extends Omit<
  FlashListProps<ListItem<Row>>,
  'data' | 'renderItem'
> {
  ref?: Ref<GroupedListRef<Row>>;
  groups: RowGroup<Row>[];
  renderRow: (row: Row) => ReactElement;
}

function createListItems<Row>({
  labelKey,
  rows,
}: RowGroup<Row>): ListItem<Row>[] {
  const items = rows.map((row, rowIndex) => ({
    row,
    rowIndex,
    rowCount: rows.length,
  }));
  return labelKey && rows.length > 0 ? [{labelKey}, ...items] : items;
}

/** A virtualised list that draws each non-empty group as a labelled card. */
export function GroupedList<Row extends RowIdentity>({
  groups,
  renderRow,
  ...props
}: GroupedListProps<Row>): ReactElement {
  const {t} = useTranslation();
  const items = useMemo(() => groups.flatMap(createListItems), [groups]);
  return (
    <FlashList
      data={items}
      keyExtractor={item => ('row' in item ? item.row.key : item.labelKey)}
      getItemType={item => ('row' in item ? item.row.type : 'label')}
      renderItem={({item, index}) =>
        'row' in item ? (
          <ListGroupItem index={item.rowIndex} count={item.rowCount}>
            {renderRow(item.row)}
          </ListGroupItem>
        ) : (
          <View style={[styles.label, index > 0 && styles.laterLabel]}>
            <SectionLabel>{t(item.labelKey)}</SectionLabel>
          </View>
        )
      }
      // A new first row must appear at the top, not above the visible rows.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The list pads its own content, so that its scroll bar is at the screen's edge.
  content: {paddingHorizontal: spacing.lg, paddingBottom: spacing.lg},
  label: {paddingBottom: spacing.md},
  laterLabel: {paddingTop: spacing.md},
});
