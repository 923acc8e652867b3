import type {ReactElement} from 'react';
import {View} from 'react-native';
import {BreakRow} from 'components/BreakRow';
import {EditBreakButton} from 'components/BreakRow/EditBreakButton';
import {ListGroupItem} from 'components/ListGroup';
import {MatchRow} from 'components/MatchRow';
import {SectionLabel} from 'components/SectionLabel';
import {SyncStateIcon} from 'components/SyncStateIcon';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';
import {formatRelativeDay, joinDetails} from 'i18n/format';
import {formatBreakOrigin} from '../formatBreakOrigin';
import {styles} from '../styles';
import {useOpenBreak} from '../useOpenBreak';
import type {RecordListItem} from './listItems';

function SavedBreakRow({savedBreak}: {savedBreak: Break}) {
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

interface RecordListRowProps {
  item: RecordListItem;
  index: number;
}

export function RecordListRow({item, index}: RecordListRowProps): ReactElement {
  const {t} = useTranslation();
  if (item.type === 'label') {
    return (
      <View style={[styles.groupLabel, index > 0 && styles.laterGroupLabel]}>
        <SectionLabel>{t(item.key)}</SectionLabel>
      </View>
    );
  }
  return (
    <ListGroupItem {...item.position}>
      {item.type === 'match' ? (
        <MatchRow match={item.match} />
      ) : (
        <SavedBreakRow savedBreak={item.savedBreak} />
      )}
    </ListGroupItem>
  );
}
