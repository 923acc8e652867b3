import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Illustration, type IllustrationName} from 'components/Illustration';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  testID?: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration = 'rack',
  title,
  message,
  testID = 'empty-state',
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View testID={testID} style={styles.container}>
      <Illustration name={illustration} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: {gap: spacing.sm, maxWidth: 310, marginTop: spacing.sm},
  actions: {minWidth: 200, maxWidth: '100%'},
});
