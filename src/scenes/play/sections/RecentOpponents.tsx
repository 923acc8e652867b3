import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {useAppSelector} from 'data/redux/hooks';
import {selectHeadToHeads} from 'data/redux/statistics';
import type {HeadToHead} from 'domain/record/headToHead';
import {useTranslation, type Translate} from 'i18n';
import {joinDetails} from 'i18n/format';
import {useStartMatch} from 'scenes/newMatch/useStartMatch';

const RECENT_OPPONENT_COUNT = 3;

function getStanding(won: number, lost: number) {
  if (won === lost) {
    return 'level';
  }
  return won > lost ? 'leading' : 'trailing';
}

function formatHeadToHead(
  {lastMatch, outcomes: {won, lost}}: HeadToHead,
  t: Translate,
): string {
  return joinDetails([
    lastMatch.redsStart === 15
      ? t('common.bestOf', {count: lastMatch.bestOf})
      : t(`play.shortFormats.${lastMatch.redsStart}`),
    t(`play.standing.${getStanding(won, lost)}`, {won, lost}),
  ]);
}

/** Memoised, because Play stays mounted below the scoreboard and renders after every shot. */
export const RecentOpponents = memo(() => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startRematch} = useStartMatch();
  const headToHeads = useAppSelector(selectHeadToHeads);

  return (
    <ListGroup>
      {headToHeads.slice(0, RECENT_OPPONENT_COUNT).map(headToHead => {
        const {opponentKey, lastMatch} = headToHead;
        const name = lastMatch.opponentName;
        return (
          <ListRow
            key={opponentKey}
            testID="recent-opponent"
            leading={<Avatar name={name} />}
            title={name}
            subtitle={formatHeadToHead(headToHead, t)}
            onPress={() => navigation.navigate('HeadToHead', {opponentKey})}
            action={
              <Button
                testID="rematch"
                size="small"
                label={t('play.rematch')}
                aria-label={t('play.rematchWith', {name})}
                onPress={() => startRematch(lastMatch)}
              />
            }
          />
        );
      })}
    </ListGroup>
  );
});
