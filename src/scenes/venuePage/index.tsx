import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ErrorState} from 'components/ErrorState';
import {Header} from 'components/Header';
import {MenuButton} from 'components/MenuButton';
import {OfflineBanner} from 'components/OfflineBanner';
import {Screen} from 'components/Screen';
import {Skeleton, SkeletonList} from 'components/Skeleton';
import {VenueCard} from 'components/VenueCard';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {radii, sizes} from 'theme';
import {BreakBoard} from './BreakBoard';
import {HomePlayers} from './HomePlayers';
import {MissingDetails} from './MissingDetails';
import {OpenInvites} from './OpenInvites';
import {useVenuePageViewModel} from './useVenuePageViewModel';
import {VenueActions} from './VenueActions';

export function VenuePageScene({
  navigation,
  route,
}: SceneProps<'VenuePage'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useVenuePageViewModel(route.params.venueId);
  const {venue, isOffline, menuActions} = viewModel;

  function renderContent() {
    if (viewModel.isRemoved) {
      return (
        <EmptyState illustration="venue" title={t('venues.page.removedTitle')}>
          <Button
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      );
    }
    if (venue) {
      return (
        <>
          <VenueCard venue={venue} distanceKm={viewModel.distanceKm} />
          <VenueActions venue={venue} />
          {isOffline ? (
            <OfflineBanner message={t('venues.offline.pageMessage')} />
          ) : (
            <>
              <OpenInvites venue={venue} />
              <HomePlayers venueId={venue.id} />
              <BreakBoard venueId={venue.id} />
            </>
          )}
          <MissingDetails venue={venue} />
        </>
      );
    }
    if (viewModel.hasFailed) {
      return (
        <ErrorState
          title={isOffline ? t('common.offline.title') : undefined}
          onRetry={viewModel.refresh}
        />
      );
    }
    return (
      <>
        <Skeleton height={120} borderRadius={radii.lg} />
        <Skeleton height={sizes.control} />
        <SkeletonList />
      </>
    );
  }

  return (
    <Screen
      testID="venue-page"
      header={
        <Header
          title={t('venues.page.title')}
          actions={
            menuActions.length > 0 && (
              <MenuButton testID="venue-menu" actions={menuActions} />
            )
          }
        />
      }
      refreshing={viewModel.isRefreshing}
      onRefresh={viewModel.refresh}>
      {renderContent()}
    </Screen>
  );
}
