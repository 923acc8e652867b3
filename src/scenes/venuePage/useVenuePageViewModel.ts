import {useNavigation} from '@react-navigation/native';
import {usePullToRefresh} from 'components/RefreshControl/usePullToRefresh';
import {useReportAction} from 'components/ReportSheet';
import {api, toApiError, useGetVenueQuery, type Venue} from 'data/api';
import {useLoadStatus, type LoadStatus} from 'data/api/useLoadStatus';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSearchArea} from 'data/redux/searchArea';
import {selectCachedVenue} from 'data/redux/venueCache';
import {getDistanceKm} from 'domain/geography/distance';
import {useTranslation} from 'i18n';
import type {MenuAction} from 'services/components';

interface VenuePageViewModel {
  venue: Venue | undefined;
  /** From the search location, if there is one. */
  distanceKm: number | undefined;
  status: LoadStatus;
  isRemoved: boolean;
  isRefreshing: boolean;
  refresh: () => void;
  menuActions: MenuAction[];
}

export function useVenuePageViewModel(venueId: string): VenuePageViewModel {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {location} = useAppSelector(selectSearchArea);
  const query = useGetVenueQuery(
    {id: venueId},
    {refetchOnMountOrArgChange: true},
  );
  // The cache also receives each mutation's response, so it is never older than the query.
  const cachedVenue = useAppSelector(state =>
    selectCachedVenue(state, venueId),
  );
  const venue = cachedVenue ?? query.currentData;
  const status = useLoadStatus(query);
  const isRemoved = toApiError(query.error).code === 'not_found';

  function reloadPage(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Invites', 'Players']));
    return query.refetch();
  }

  const reportAction = useReportAction('venue', venueId);
  const editAction: MenuAction = {
    id: 'edit',
    title: t('venues.form.editTitle'),
    onPress: () => navigation.navigate('VenueForm', {venueId}),
  };
  const menuActions = venue?.canEdit
    ? [editAction, reportAction]
    : [reportAction];

  return {
    venue,
    distanceKm:
      venue && location ? getDistanceKm(location.center, venue) : undefined,
    status,
    isRemoved,
    ...usePullToRefresh(reloadPage),
    menuActions: cachedVenue && !isRemoved ? menuActions : [],
  };
}
