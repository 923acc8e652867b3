import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectBreakById, selectMatchById} from 'data/redux/record';
import {
  retryRefusedRecords,
  selectRefusedRecords,
  type RefusedRecord,
} from 'data/sync';
import {useTranslation} from 'i18n';
import {formatDate, joinDetails} from 'i18n/format';

const DATE_FIELD = /(date|startedAt|endedAt|updatedAt)$/;

function getRefusalReason({code, field = ''}: RefusedRecord) {
  switch (code) {
    case 'body_too_large':
      return 'tooLarge';
    case 'shots_unreadable':
      return 'unreadable';
    default:
      return DATE_FIELD.test(field) ? 'date' : 'invalid';
  }
}

function RefusalRow({refusal}: {refusal: RefusedRecord}) {
  const {t, language} = useTranslation();
  const match = useAppSelector(state => selectMatchById(state, refusal.id));
  const savedBreak = useAppSelector(state =>
    selectBreakById(state, refusal.id),
  );

  function getTitle() {
    if (match) {
      return joinDetails([
        t('record.sync.matchAgainst', {name: match.opponentName}),
        formatDate(match.endedAt, language),
      ]);
    }
    if (savedBreak) {
      return joinDetails([
        t('record.breaks.description', {points: savedBreak.points}),
        formatDate(savedBreak.date, language),
      ]);
    }
    return t('record.sync.deletedEntry');
  }

  return (
    <ListRow
      icon="cloud-alert-outline"
      title={getTitle()}
      subtitle={t(`record.sync.reasons.${getRefusalReason(refusal)}`)}
    />
  );
}

/** Counts the records that the server refused, and lists the reasons in a sheet. */
export function RefusalNotice(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const refusals = useAppSelector(selectRefusedRecords);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function retryRefusals() {
    setIsSheetOpen(false);
    void dispatch(retryRefusedRecords());
  }

  return (
    <>
      {refusals.length > 0 && (
        <Banner
          testID="sync-refusals"
          tone="error"
          message={t('record.sync.refusedCount', {count: refusals.length})}
          action={{
            testID: 'show-refusals',
            label: t('record.sync.showRefused'),
            onPress: () => setIsSheetOpen(true),
          }}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        title={t('record.sync.states.refused')}
        onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {refusals.map(refusal => (
            <RefusalRow key={refusal.id} refusal={refusal} />
          ))}
        </ListGroup>
        <Button
          testID="retry-refusals"
          variant="accent"
          icon="refresh"
          label={t('common.retry')}
          onPress={retryRefusals}
        />
      </Sheet>
    </>
  );
}
