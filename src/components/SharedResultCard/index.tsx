import type {ReactElement} from 'react';
import {useRequestToast} from 'components/RequestToast';
import {SenderCard} from 'components/SenderCard';
import {AnswerButtons} from 'components/SenderCard/AnswerButtons';
import {Text} from 'components/Text';
import {useDeclineSharedResultMutation, type SharedResult} from 'data/api';
import {confirmSharedResult} from 'data/community/sharedResults';
import {useAppDispatch} from 'data/redux/hooks';
import {getMatchOutcome} from 'domain/record/outcomes';
import {formatScore} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatRelativeDay, joinDetails} from 'i18n/format';

/** A match that the opponent scored, from the user's side, with Confirm and Decline. */
export function SharedResultCard({
  result,
}: {
  result: SharedResult;
}): ReactElement {
  const {t, language} = useTranslation();
  const dispatch = useAppDispatch();
  const showOutcome = useRequestToast();
  const [declineResult] = useDeclineSharedResultMutation();
  const frames = {owner: result.framesRecipient, opponent: result.framesSender};
  const outcome = getMatchOutcome({
    status: result.status,
    framesOwner: frames.owner,
    framesOpponent: frames.opponent,
  });
  const outcomeColor = outcome === 'won' ? 'success' : 'text';

  return (
    <SenderCard
      testID="shared-result"
      sender={result.from}
      details={joinDetails([
        formatRelativeDay(result.endedAt, language),
        t('common.bestOf', {count: result.bestOf}),
        result.venueName,
      ])}
      trailing={
        <Text testID="shared-score" variant="figure" color={outcomeColor}>
          {formatScore(frames)}
        </Text>
      }>
      <Text>
        <Text variant="bodyStrong" color={outcomeColor}>
          {`${t(`community.result.outcomes.${outcome}`)}. `}
        </Text>
        {t('community.result.question')}
      </Text>
      <AnswerButtons
        subject="result"
        acceptLabel={t('community.result.confirm')}
        declineQuestion={{
          title: t('community.result.declineTitle'),
          message: t('community.result.declineMessage'),
        }}
        onAccept={() =>
          showOutcome(
            dispatch(confirmSharedResult(result)),
            t('community.result.confirmed'),
          )
        }
        onDecline={() =>
          showOutcome(
            declineResult({id: result.id}).unwrap(),
            t('community.result.declined'),
          )
        }
      />
    </SenderCard>
  );
}
