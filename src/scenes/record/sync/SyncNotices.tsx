import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {OfflineBanner} from 'components/OfflineBanner';
import {selectIsOnline} from 'data/redux/device';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectIsGuest} from 'data/session';
import {selectPendingCount, selectSyncStatus, syncNow} from 'data/sync';
import {useTranslation} from 'i18n';
import {RefusalNotice} from './RefusalNotice';
import {SyncProgress} from './SyncProgress';

function ConnectionNotice() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isGuest = useAppSelector(selectIsGuest);
  const syncStatus = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);

  const appendPendingCount = (message: string) =>
    isGuest || pendingCount === 0
      ? message
      : `${message} ${t('record.sync.pendingCount', {count: pendingCount})}`;

  if (!isOnline) {
    return (
      <OfflineBanner
        message={appendPendingCount(t('common.offline.message'))}
      />
    );
  }
  if (syncStatus.phase === 'failed') {
    return (
      <Banner
        testID="sync-failure"
        tone="warning"
        icon="cloud-alert-outline"
        message={appendPendingCount(t('record.sync.failed'))}
        action={{
          testID: 'retry-sync',
          label: t('common.retry'),
          onPress: () => dispatch(syncNow()),
        }}
      />
    );
  }
  return <SyncProgress {...syncStatus} />;
}

/** Shows what keeps the record from being backed up, and the progress of a long sync. */
export function SyncNotices(): ReactElement {
  return (
    <>
      <ConnectionNotice />
      <RefusalNotice />
    </>
  );
}
