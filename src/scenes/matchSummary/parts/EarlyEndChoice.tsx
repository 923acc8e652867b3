import type {ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import type {MatchStatus} from 'domain/record/types';
import {useTranslation} from 'i18n';

const STATUSES: MatchStatus[] = ['finished', 'abandoned'];

interface EarlyEndChoiceProps {
  status: MatchStatus;
  onChange: (status: MatchStatus) => void;
}

export function EarlyEndChoice({
  status,
  onChange,
}: EarlyEndChoiceProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ChipGroup
      label={t('record.summary.earlyEnd')}
      hint={t(`record.summary.statusHints.${status}`)}
      options={STATUSES.map(value => ({
        value,
        label: t(`record.summary.statuses.${value}`),
        testID: `status-${value}`,
      }))}
      value={status}
      onChange={onChange}
    />
  );
}
