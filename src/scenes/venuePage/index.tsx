import type {ReactElement} from 'react';
import {Header} from 'components/Header';
import {ScreenFallback} from 'components/LoadState';
import {MenuButton} from 'components/MenuButton';
import {MissingContentScreen} from 'components/MissingContentScreen';
import {OfflineBanner} from 'components/OfflineBanner';
import {Screen} from 'components/Screen';
import {Skeleton, SkeletonList} from 'components/Skeleton';
import {VenueCard} from 'components/VenueCard';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {radii, sizes} from 'theme';
import {CommunitySections} from './CommunitySections';
import {MissingDetails} from './MissingDetails';
import {useVenuePageViewModel} from './useVenuePageViewModel';
import {VenueActions} from './VenueActions';

function PageSkeleton() {
  return (
    <>
      <Skeleton height={120} borderRadius={radii.lg} />
      <Skeleton height={sizes.control} />
      <SkeletonList />
    </>
  );
}

export function VenuePageScene({route}: SceneProps<'VenuePage'>): ReactElement {
  const {t} = useTranslation();
  const viewModel = useVenuePageViewModel(route.params.venueId);
  const {venue, status, menuActions} = viewModel;

  if (viewModel.isRemoved) {
    return (
      <MissingContentScreen
        title={t('venues.page.title')}
        message={t('venues.page.removedTitle')}
      />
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
      {venue ? (
        <>
          <VenueCard venue={venue} distanceKm={viewModel.distanceKm} />
          <VenueActions venue={venue} />
          {status === 'offline' ? (
            <OfflineBanner message={t('venues.offline.pageMessage')} />
          ) : (
            <CommunitySections venue={venue} />
          )}
          <MissingDetails venue={venue} />
        </>
      ) : (
        <ScreenFallback
          status={status}
          onRetry={viewModel.refresh}
          skeleton={<PageSkeleton />}
        />
      )}
    </Screen>
  );
}
