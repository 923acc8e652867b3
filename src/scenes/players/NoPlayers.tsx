import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSearchArea, setSearchRadius} from 'data/redux/searchArea';
import {selectSettings} from 'data/redux/settings';
import {SEARCH_RADII_KM} from 'domain/geography/distance';
import {useTranslation} from 'i18n';
import {formatRadius} from 'i18n/formatDistance';

/** Offers the next wider radius, or the clubs once there is none. */
export function NoPlayers(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {radiusKm} = useAppSelector(selectSearchArea);
  const {units} = useAppSelector(selectSettings);
  const widerRadiusKm = SEARCH_RADII_KM.find(option => option > radiusKm);

  return (
    <EmptyState
      testID="no-players"
      illustration="players"
      title={t('community.players.empty.title')}
      message={t('community.players.empty.message')}>
      {widerRadiusKm ? (
        <Button
          testID="widen-search"
          variant="accent"
          icon="radar"
          label={t('community.players.empty.widenSearch', {
            radius: formatRadius(widerRadiusKm, units),
          })}
          onPress={() => dispatch(setSearchRadius(widerRadiusKm))}
        />
      ) : (
        <Button
          testID="find-venue"
          variant="accent"
          icon="map-marker-outline"
          label={t('community.players.empty.findVenue')}
          onPress={() => navigation.navigate('Home', {screen: 'Venues'})}
        />
      )}
    </EmptyState>
  );
}
