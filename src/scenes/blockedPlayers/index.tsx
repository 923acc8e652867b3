import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ExpandableList} from 'components/ExpandableList';
import {Header} from 'components/Header';
import {ListGroup} from 'components/ListGroup';
import {LoadFailureBanner, ScreenFallback} from 'components/LoadState';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {BlockedPlayerRow} from './BlockedPlayerRow';
import {useBlockedPlayersViewModel} from './useBlockedPlayersViewModel';

export function BlockedPlayersScene({
  navigation,
}: SceneProps<'BlockedPlayers'>): ReactElement {
  const {t} = useTranslation();
  const {players, status, isRefreshing, refresh} = useBlockedPlayersViewModel();

  function renderContent() {
    if (!players) {
      return <ScreenFallback status={status} onRetry={refresh} />;
    }
    if (players.length === 0) {
      return (
        <EmptyState
          testID="no-blocked-players"
          illustration="players"
          title={t('community.block.emptyTitle')}
          message={t('community.block.emptyMessage')}>
          <Button
            variant="accent"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <LoadFailureBanner status={status} onRetry={refresh} />
        <Text color="textSecondary">{t('community.block.explanation')}</Text>
        <ExpandableList rows={players} initialRowCount={12}>
          {visiblePlayers => (
            <ListGroup>
              {visiblePlayers.map(player => (
                <BlockedPlayerRow key={player.id} player={player} />
              ))}
            </ListGroup>
          )}
        </ExpandableList>
      </>
    );
  }

  return (
    <Screen
      header={<Header title={t('account.settings.blockedPlayers')} />}
      refreshing={isRefreshing}
      onRefresh={refresh}>
      {renderContent()}
    </Screen>
  );
}
