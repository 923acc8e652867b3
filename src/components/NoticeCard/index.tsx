import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Illustration, type IllustrationName} from 'components/Illustration';
import {Text} from 'components/Text';
import {spacing} from 'theme';

interface NoticeCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  testID?: string;
  /** The button for the next action. */
  children?: ReactNode;
}

/** A compact EmptyState, which fits below other content on a small phone. */
export function NoticeCard({
  illustration,
  title,
  message,
  testID,
  children,
}: NoticeCardProps): ReactElement {
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.illustration}>
          <Illustration name={illustration} />
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
  illustration: {
    width: 96,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{scale: 0.48}],
  },
});
