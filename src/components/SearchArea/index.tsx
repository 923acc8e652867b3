import {useEffect, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {EmptyState} from 'components/EmptyState';
import {LocationField, useLocationLookup} from 'components/LocationField';
import {Text} from 'components/Text';
import {selectIsForeground} from 'data/redux/device';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {
  selectSearchArea,
  setSearchLocation,
  setSearchRadius,
} from 'data/redux/searchArea';
import {refreshStalePosition} from 'data/redux/searchArea/refreshPosition';
import {selectSettings} from 'data/redux/settings';
import {SEARCH_RADII_KM} from 'domain/geography/distance';
import {useTranslation} from 'i18n';
import {formatRadius} from 'i18n/formatDistance';
import type {MapMarker} from 'services/components';
import {SearchMap} from './SearchMap';

interface SearchAreaProps {
  /** Without `markers`, the map appears only when the user has to pan to a location. */
  markers?: MapMarker[];
  /** Explains the location permission without the illustration. */
  compact?: boolean;
}

/** The controls of the stored search area. The parent sets the gap between them. */
export function SearchArea({
  markers,
  compact = false,
}: SearchAreaProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {location, radiusKm} = useAppSelector(selectSearchArea);
  const {units} = useAppSelector(selectSettings);
  const isForeground = useAppSelector(selectIsForeground);
  const lookup = useLocationLookup(location, found =>
    dispatch(setSearchLocation(found)),
  );
  const needsMap = location?.source === 'country' || location?.source === 'map';

  useEffect(() => {
    if (isForeground) {
      void dispatch(refreshStalePosition());
    }
  }, [dispatch, isForeground]);

  const explanation = compact ? (
    <Text variant="caption" color="textSecondary">
      {t('venues.location.promptMessage')}
    </Text>
  ) : (
    <EmptyState
      testID="location-prompt"
      illustration="venue"
      title={t('venues.location.promptTitle')}
      message={t('venues.location.promptMessage')}>
      <Button
        testID="use-my-location"
        variant={lookup.failure ? 'secondary' : 'accent'}
        icon="crosshairs-gps"
        label={t('venues.location.useGps')}
        loading={lookup.isLocating}
        onPress={lookup.locateDevice}
      />
    </EmptyState>
  );

  return (
    <>
      <LocationField lookup={lookup} />
      {location && (markers || needsMap) && (
        <SearchMap
          location={location}
          radiusKm={radiusKm}
          markers={markers}
          onSearch={center => lookup.selectLocation({source: 'map', center})}
        />
      )}
      {location ? (
        <ChipGroup
          label={t('venues.map.radius')}
          hideLabel
          options={SEARCH_RADII_KM.map(value => ({
            value,
            label: formatRadius(value, units),
            testID: `radius-${value}`,
          }))}
          value={radiusKm}
          onChange={value => dispatch(setSearchRadius(value))}
        />
      ) : (
        explanation
      )}
    </>
  );
}
