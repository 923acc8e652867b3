import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface SectionLabelProps {
  children: string;
  action?: ReactNode;
}

export function SectionLabel({
  children,
  action,
}: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.label}>
        {children}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  label: {flex: 1},
});
