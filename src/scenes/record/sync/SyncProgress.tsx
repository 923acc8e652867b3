import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {SplitBar} from 'components/SplitBar';
import {Text} from 'components/Text';
import type {SyncStatus} from 'data/sync';
import {useTranslation} from 'i18n';
import {colors, spacing} from 'theme';

/** A smaller sync ends so soon that its progress would only shift the layout. */
const MIN_RECORD_COUNT = 20;

export function SyncProgress({
  phase,
  completedCount,
  totalCount,
}: SyncStatus): ReactElement | null {
  const {t} = useTranslation();
  if (phase === 'idle' || (totalCount ?? completedCount) < MIN_RECORD_COUNT) {
    return null;
  }
  const message =
    totalCount === null
      ? t('record.sync.downloading', {count: completedCount})
      : t('record.sync.uploading', {completedCount, totalCount});
  return (
    <Card
      accessible
      testID="sync-progress"
      role="progressbar"
      aria-label={message}
      style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.alert} />
      <View style={styles.details}>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
        {totalCount !== null && (
          <SplitBar
            value={completedCount}
            remainder={totalCount - completedCount}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  details: {flex: 1, gap: spacing.xs},
});
