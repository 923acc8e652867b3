import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {LoadFailureBanner, ScreenFallback} from 'components/LoadState';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {Screen} from 'components/Screen';
import {useTranslation} from 'i18n';
import {Composer} from './parts/Composer';
import {ThreadHeader} from './parts/ThreadHeader';
import {ThreadList} from './parts/ThreadList';
import {ThreadSkeleton} from './parts/ThreadSkeleton';
import {styles} from './styles';
import type {ThreadItem} from './threadItems';
import {useThreadViewModel} from './useThreadViewModel';

export function SignedInThread({playerId}: {playerId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const {player, hasLoaded, items, paging, isUnavailable} =
    useThreadViewModel(playerId);
  const {status, reload} = paging;
  const hasList = items.length > 0 && status !== 'loading';

  function renderContent() {
    if (hasList) {
      return <ThreadList ref={listRef} items={items} paging={paging} />;
    }
    if (!hasLoaded || !player) {
      return (
        <ScreenFallback
          status={status}
          onRetry={reload}
          skeleton={<ThreadSkeleton />}
        />
      );
    }
    return (
      <EmptyState
        testID="empty-thread"
        illustration="messages"
        title={t('community.thread.emptyTitle')}
        message={t('community.thread.emptyMessage', {name: player.displayName})}
      />
    );
  }

  if (isUnavailable) {
    return (
      <MissingContentScreen
        title={t('community.thread.title')}
        message={t('community.player.unavailable')}
      />
    );
  }
  return (
    <Screen
      testID="thread"
      scroll={!hasList}
      contentStyle={styles.listScreen}
      header={
        <>
          <ThreadHeader player={player} />
          {(hasList || hasLoaded) && (
            <LoadFailureBanner status={status} onRetry={reload} />
          )}
        </>
      }
      footer={
        <Composer
          playerId={playerId}
          onInvite={
            player &&
            (() => navigation.navigate('InviteForm', {recipient: player}))
          }
          onSend={() => listRef.current?.scrollToEnd()}
        />
      }>
      {renderContent()}
    </Screen>
  );
}
