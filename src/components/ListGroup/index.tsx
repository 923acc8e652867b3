import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii, spacing} from 'theme';

interface ListGroupItemProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row's part of the group's card, so that a virtualised list can draw the card. */
export function ListGroupItem({
  index,
  count,
  children,
}: ListGroupItemProps): ReactElement {
  return (
    <View
      style={[
        styles.item,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}>
      {index > 0 && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** A card with a separator between its children. */
export function ListGroup({children, ...props}: ViewProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.md,
    borderBottomRightRadius: radii.md,
  },
  separator: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
});
