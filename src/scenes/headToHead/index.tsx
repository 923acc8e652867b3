import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ComparisonCard} from 'components/ComparisonCard';
import {Header} from 'components/Header';
import {ListGroup} from 'components/ListGroup';
import {MatchRow} from 'components/MatchRow';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {ResultCard} from 'components/ResultCard';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {useAppSelector} from 'data/redux/hooks';
import {selectHeadToHead} from 'data/redux/statistics';
import type {HeadToHead} from 'domain/record/headToHead';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {useHeadToHeadViewModel} from './useHeadToHeadViewModel';

function HeadToHeadContent({headToHead}: {headToHead: HeadToHead}) {
  const {t} = useTranslation();
  const {result, comparisons, startRematch} =
    useHeadToHeadViewModel(headToHead);
  const {recentMatches} = headToHead;
  return (
    <Screen
      testID="head-to-head"
      header={<Header title={t('record.headToHead.title')} />}
      footer={
        <Button
          testID="start-rematch"
          variant="primary"
          icon="play"
          label={t('record.headToHead.rematch')}
          onPress={startRematch}
        />
      }>
      <ResultCard {...result} />
      <ComparisonCard names={result.names} comparisons={comparisons} />
      <SectionLabel>
        {t('record.headToHead.lastResults', {count: recentMatches.length})}
      </SectionLabel>
      <ListGroup>
        {recentMatches.map(match => (
          <MatchRow key={match.id} match={match} hideOpponent />
        ))}
      </ListGroup>
    </Screen>
  );
}

export function HeadToHeadScene({
  route,
}: SceneProps<'HeadToHead'>): ReactElement {
  const {t} = useTranslation();
  const headToHead = useAppSelector(state =>
    selectHeadToHead(state, route.params.opponentKey),
  );
  return headToHead ? (
    <HeadToHeadContent headToHead={headToHead} />
  ) : (
    <MissingContentScreen
      title={t('record.headToHead.title')}
      message={t('record.headToHead.missing')}
    />
  );
}
