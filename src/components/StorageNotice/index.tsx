import {
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {Banner, type BannerProps} from 'components/Banner';
import {retryStorageWrites, selectStorageStatus} from 'data/redux/device';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

function useStorageBanner(): BannerProps | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {hasWriteFailure, hasUnreadableData} =
    useAppSelector(selectStorageStatus);
  const [isReadNoticeDismissed, setIsReadNoticeDismissed] = useState(false);

  if (hasWriteFailure) {
    return {
      testID: 'storage-write-failure',
      tone: 'error',
      message: t('account.storage.writeFailure'),
      action: {
        label: t('common.retry'),
        onPress: () => dispatch(retryStorageWrites()),
      },
    };
  }
  if (hasUnreadableData && !isReadNoticeDismissed) {
    return {
      testID: 'storage-read-failure',
      tone: 'warning',
      message: t('account.storage.unreadable'),
      action: {
        label: t('common.close'),
        onPress: () => setIsReadNoticeDismissed(true),
      },
    };
  }
  return null;
}

/** Reports a storage failure above `children`, so that it covers no control. */
export function StorageNotice({children}: PropsWithChildren): ReactElement {
  const banner = useStorageBanner();
  const insets = useSafeAreaInsets();
  const contentTopInset = banner ? 0 : insets.top;
  const contentInsets = useMemo(
    () => ({...insets, top: contentTopInset}),
    [insets, contentTopInset],
  );
  const bannerSpacing = {
    paddingTop: Math.max(insets.top, spacing.xs),
    paddingHorizontal: Math.max(insets.left, insets.right, spacing.lg),
    marginBottom: -spacing.sm,
  };

  return (
    <>
      {banner && (
        <View style={bannerSpacing}>
          <Banner {...banner} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}
