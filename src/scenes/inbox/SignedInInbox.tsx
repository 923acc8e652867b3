import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {LoadFailureBanner, ScreenFallback} from 'components/LoadState';
import {PagedList} from 'components/PagedList';
import {usePullToRefresh} from 'components/RefreshControl/usePullToRefresh';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/SectionLabel';
import {useTranslation} from 'i18n';
import {ConversationRow} from './parts/ConversationRow';
import {GameSections} from './parts/GameSections';
import {useInboxViewModel} from './useInboxViewModel';

export function SignedInInbox({header}: {header: ReactElement}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sections, ...paging} = useInboxViewModel();
  const {status, reload} = paging;
  const {isRefreshing, refresh} = usePullToRefresh(reload);
  const failureBanner = <LoadFailureBanner status={status} onRetry={reload} />;

  if (!sections) {
    return (
      <Screen header={header}>
        <ScreenFallback status={status} onRetry={reload} />
      </Screen>
    );
  }
  if (Object.values(sections).every(items => items.length === 0)) {
    return (
      <Screen header={header} refreshing={isRefreshing} onRefresh={refresh}>
        {failureBanner}
        <EmptyState
          testID="empty-inbox"
          illustration="messages"
          title={t('community.inbox.empty.title')}
          message={t('community.inbox.empty.message')}>
          <Button
            testID="find-players"
            variant="accent"
            icon="account-search-outline"
            label={t('community.findPlayers')}
            onPress={() => navigation.navigate('Home', {screen: 'Players'})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} scroll={false}>
      <PagedList
        testID="inbox-list"
        rows={sections.conversations}
        getKey={conversation => conversation.player.id}
        renderRow={conversation => (
          <ConversationRow conversation={conversation} />
        )}
        paging={paging}
        header={
          <>
            {failureBanner}
            <GameSections sections={sections} />
            {sections.conversations.length > 0 && (
              <SectionLabel>{t('community.inbox.conversations')}</SectionLabel>
            )}
          </>
        }
      />
    </Screen>
  );
}
