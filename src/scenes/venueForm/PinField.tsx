import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AreaMap} from 'components/AreaMap';
import {Ball} from 'components/Ball';
import {Field} from 'components/Field';
import {LocationField, useLocationLookup} from 'components/LocationField';
import type {SearchLocation} from 'data/redux/searchArea';
import {getDistanceKm} from 'domain/geography/distance';
import type {Coordinates} from 'domain/geography/types';
import {useTranslation} from 'i18n';
import type {MapViewport} from 'services/components';
import {getPinViewport} from './initialForm';
import {styles} from './styles';

const MAP_HEIGHT = 210;

interface PinFieldProps {
  initialViewport: MapViewport;
  position: Coordinates | null;
  isInvalid: boolean;
  onChange: (position: Coordinates) => void;
}

function getPinState(
  position: Coordinates | null,
  location: SearchLocation | null,
): 'unset' | 'approximate' | 'exact' {
  if (!position) {
    return 'unset';
  }
  const isAtDistrictCenter =
    location?.source === 'postcode' &&
    getDistanceKm(location.center, position) === 0;
  return isAtDistrictCenter ? 'approximate' : 'exact';
}

/** Sets the pin on the map, or by postcode or GPS, which also work without a map. */
export function PinField({
  initialViewport,
  position,
  isInvalid,
  onChange,
}: PinFieldProps): ReactElement {
  const {t} = useTranslation();
  const [location, setLocation] = useState<SearchLocation | null>(null);
  const [viewport, setViewport] = useState(initialViewport);
  const [isMapAvailable, setIsMapAvailable] = useState(true);
  const hintGroup = isMapAvailable ? 'pinHints' : 'pinHintsWithoutMap';
  const lookup = useLocationLookup(location, found => {
    setLocation(found);
    setViewport(getPinViewport(found));
    if (found.source !== 'country') {
      onChange(found.center);
    }
  });
  const element = (
    <View style={styles.pin}>
      <Ball value={1} size={26} />
    </View>
  );

  return (
    <Field
      label={t('venues.form.pin')}
      hint={t(`venues.form.${hintGroup}.${getPinState(position, location)}`)}
      error={isInvalid ? t(`venues.form.${hintGroup}.unset`) : undefined}>
      <LocationField lookup={lookup} />
      <AreaMap
        height={MAP_HEIGHT}
        viewport={viewport}
        editableMarker={{position, element, onChange}}
        onAvailabilityChange={setIsMapAvailable}
      />
    </Field>
  );
}
