import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {sizes, spacing} from 'theme';

interface TabHeaderProps {
  title: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({title, actions}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
  },
  title: {flex: 1},
});
