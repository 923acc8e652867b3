import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsGuest} from 'data/session';
import {selectRecordSyncState} from 'data/sync';
import {useTranslation} from 'i18n';

/** Marks a match or break of a signed-in player that the server does not hold. */
export function SyncStateIcon({
  recordId,
}: {
  recordId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const isGuest = useAppSelector(selectIsGuest);
  const syncState = useAppSelector(state =>
    selectRecordSyncState(state, recordId),
  );
  if (isGuest || syncState === undefined || syncState === 'synced') {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t(`record.sync.states.${syncState}`)}>
      {syncState === 'pending' ? (
        <Icon name="cloud-upload-outline" size={18} color="textSecondary" />
      ) : (
        <Icon name="cloud-alert-outline" size={18} color="alert" />
      )}
    </View>
  );
}
