import type {ReactElement} from 'react';
import {BreakRow} from 'components/BreakRow';
import {EditBreakButton} from 'components/BreakRow/EditBreakButton';
import {SyncStateIcon} from 'components/SyncStateIcon';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';
import {formatRelativeDay, joinDetails} from 'i18n/format';
import {formatBreakOrigin} from '../formatBreakOrigin';
import {useOpenBreak} from '../useOpenBreak';

export function SavedBreakRow({savedBreak}: {savedBreak: Break}): ReactElement {
  const {t, language} = useTranslation();
  const openBreak = useOpenBreak();
  return (
    <BreakRow
      value={savedBreak}
      title={formatRelativeDay(savedBreak.date, language)}
      details={joinDetails([
        formatBreakOrigin(savedBreak, t),
        savedBreak.venueName,
      ])}
      note={savedBreak.note}
      trailing={<SyncStateIcon recordId={savedBreak.id} />}
      action={<EditBreakButton savedBreak={savedBreak} />}
      onPress={() => openBreak(savedBreak)}
    />
  );
}
