import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionFallback, type LoadStateProps} from 'components/LoadState';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import type {BreakBoardEntry} from 'data/api';
import {useTranslation} from 'i18n';
import {formatDate} from 'i18n/format';
import {styles} from './styles';

function EntryRow({entry, rank}: {entry: BreakBoardEntry; rank: number}) {
  const {t, language} = useTranslation();
  const {points} = entry;
  const name = entry.player.displayName;
  const date = formatDate(entry.date, language);
  const isFirst = rank === 1;
  return (
    <ListRow
      testID="break-board-entry"
      accessible
      role="group"
      aria-label={t('venues.breakBoard.entry', {rank, name, points, date})}
      title={name}
      subtitle={date}
      leading={
        <View style={[styles.rank, isFirst && styles.firstRank]}>
          <Text
            variant="captionStrong"
            color={isFirst ? 'textOnLight' : 'textMuted'}>
            {rank}
          </Text>
        </View>
      }
      trailing={
        <Text variant={isFirst ? 'figure' : 'headline'} color="gold">
          {points}
        </Text>
      }
    />
  );
}

function EntryList({entries}: {entries: BreakBoardEntry[]}) {
  const {t} = useTranslation();
  return (
    <ListGroup testID="break-board">
      {entries.length === 0 && (
        <ListRow
          icon="trophy-outline"
          title={t('venues.breakBoard.emptyTitle')}
          subtitle={t('venues.breakBoard.emptyMessage')}
        />
      )}
      {entries.map(entry => (
        <EntryRow
          key={entry.player.id}
          entry={entry}
          // Equal breaks share a rank.
          rank={entries.findIndex(({points}) => points === entry.points) + 1}
        />
      ))}
    </ListGroup>
  );
}

interface BreakBoardProps extends LoadStateProps {
  entries: BreakBoardEntry[] | undefined;
}

export function BreakBoard({
  entries,
  status,
  onRetry,
}: BreakBoardProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <SectionLabel
        action={
          <Text variant="tag" color="textSecondary">
            {t('venues.breakBoard.period')}
          </Text>
        }>
        {t('venues.breakBoard.title')}
      </SectionLabel>
      {entries ? (
        <EntryList entries={entries} />
      ) : (
        <SectionFallback status={status} onRetry={onRetry} />
      )}
    </>
  );
}
