import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {LoadFailureBanner, ScreenFallback} from 'components/LoadState';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {PlayerMenu} from 'components/PlayerMenu';
import {Screen} from 'components/Screen';
import {Skeleton, SkeletonList} from 'components/Skeleton';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {radii} from 'theme';
import {PlayerLinks} from './PlayerLinks';
import {PlayerStatistics} from './PlayerStatistics';
import {ProfileCard} from './ProfileCard';
import {usePlayerPageViewModel} from './usePlayerPageViewModel';

function ProfileSkeleton() {
  return (
    <>
      <Skeleton height={200} borderRadius={radii.lg} />
      <Skeleton height={72} />
      <SkeletonList rowCount={2} />
    </>
  );
}

export function PlayerPageScene({
  navigation,
  route,
}: SceneProps<'PlayerPage'>): ReactElement {
  const {t} = useTranslation();
  const {player, status, isOwnPage, isUnavailable, isRefreshing, refresh} =
    usePlayerPageViewModel(route.params.playerId);
  const title = t('community.player.title');

  if (isUnavailable) {
    return (
      <MissingContentScreen
        title={title}
        message={t('community.player.unavailable')}
      />
    );
  }
  if (!player) {
    return (
      <Screen header={<Header title={title} />}>
        <ScreenFallback
          status={status}
          onRetry={refresh}
          skeleton={<ProfileSkeleton />}
        />
      </Screen>
    );
  }
  const recipient = {id: player.id, displayName: player.displayName};
  return (
    <Screen
      testID="player-page"
      header={
        <Header
          title={title}
          actions={!isOwnPage && <PlayerMenu player={player} />}
        />
      }
      footer={
        isOwnPage ? (
          <Button
            testID="edit-own-profile"
            icon="pencil-outline"
            label={t('account.profile.editTitle')}
            onPress={() => navigation.navigate('Profile')}
          />
        ) : (
          <Button
            testID="invite-to-game"
            variant="primary"
            icon="calendar-plus"
            label={t('community.player.invite')}
            onPress={() => navigation.navigate('InviteForm', {recipient})}
          />
        )
      }
      refreshing={isRefreshing}
      onRefresh={refresh}>
      <LoadFailureBanner status={status} onRetry={refresh} />
      <ProfileCard player={player} />
      {!isOwnPage && (
        <Button
          testID="send-note"
          icon="message-outline"
          label={t('community.player.sendNote')}
          onPress={() => navigation.navigate('Thread', {playerId: player.id})}
        />
      )}
      <PlayerStatistics player={player} />
      <PlayerLinks player={player} />
    </Screen>
  );
}
