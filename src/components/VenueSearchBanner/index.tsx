import type {ReactElement} from 'react';
import {OfflineBanner} from 'components/OfflineBanner';
import {RetryBanner} from 'components/RetryBanner';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import type {NearbyVenues} from 'data/venues/useNearbyVenues';
import {useTranslation} from 'i18n';

/** Says why the venues of `search` may be out of date or missing. */
export function VenueSearchBanner({
  search,
}: {
  search: NearbyVenues;
}): ReactElement | null {
  const {t} = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  // Without a search location, the status is `idle` even when offline.
  if (!isOnline || search.status === 'offline') {
    return (
      <OfflineBanner
        message={t(
          search.venues.length > 0
            ? 'venues.offline.message'
            : 'venues.offline.emptyMessage',
        )}
      />
    );
  }
  return search.status === 'failed' ? (
    <RetryBanner onRetry={search.reload} />
  ) : null;
}
