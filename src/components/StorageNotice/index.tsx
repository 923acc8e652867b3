import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {retryStorageWrites, selectStorageStatus} from 'data/redux/device';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {NoticeBar, type Notice} from './NoticeBar';

function useStorageNotice(): Notice | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {hasWriteFailure, hasUnreadableData} =
    useAppSelector(selectStorageStatus);
  const [isReadNoticeDismissed, setIsReadNoticeDismissed] = useState(false);

  if (hasWriteFailure) {
    return {
      testID: 'storage-write-failure',
      message: t('account.storage.writeFailure'),
      actionLabel: t('common.retry'),
      onPress: () => dispatch(retryStorageWrites()),
    };
  }
  if (hasUnreadableData && !isReadNoticeDismissed) {
    return {
      testID: 'storage-read-failure',
      message: t('account.storage.unreadable'),
      actionLabel: t('common.close'),
      onPress: () => setIsReadNoticeDismissed(true),
    };
  }
  return null;
}

/** Reports a storage failure above `children`, so that it covers no control. */
export function StorageNotice({children}: PropsWithChildren): ReactElement {
  const notice = useStorageNotice();
  const insets = useSafeAreaInsets();
  const contentTopInset = notice ? 0 : insets.top;
  const contentInsets = useMemo(
    () => ({...insets, top: contentTopInset}),
    [insets, contentTopInset],
  );

  return (
    <>
      {notice && <NoticeBar {...notice} />}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
