import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from 'theme';

interface FormColumnsProps {
  isLandscape: boolean;
  tableFields: ReactNode;
  /** The points field and the submit button. */
  children: ReactNode;
}

/** Puts `children` below `tableFields`, or beside them in landscape. */
export function FormColumns({
  isLandscape,
  tableFields,
  children,
}: FormColumnsProps): ReactElement {
  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <View style={[styles.column, isLandscape && styles.tableColumn]}>
        {tableFields}
      </View>
      <View style={[styles.column, isLandscape && styles.submitColumn]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xl},
  column: {gap: spacing.md},
  tableColumn: {flex: 4},
  submitColumn: {flex: 3},
});
