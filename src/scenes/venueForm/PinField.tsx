import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {AreaMap} from 'components/AreaMap';
import {Ball} from 'components/Ball';
import {Field} from 'components/Field';
import {
  getViewport,
  LocationField,
  useLocationLookup,
} from 'components/LocationField';
import type {SearchLocation} from 'data/redux/searchArea';
import type {Coordinates} from 'domain/geography/types';
import {useTranslation} from 'i18n';
import type {MapViewport} from 'services/components';
import {PIN_RADIUS_KM} from './initialForm';
import {styles} from './styles';

const MAP_HEIGHT = 210;

interface PinFieldProps {
  initialViewport: MapViewport;
  position: Coordinates | null;
  isInvalid: boolean;
  onChange: (position: Coordinates) => void;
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
  const lookup = useLocationLookup(found => {
    setLocation(found);
    setViewport(getViewport(found, PIN_RADIUS_KM));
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
      hint={t(position ? 'venues.form.pinSetHint' : 'venues.form.pinHint')}
      error={isInvalid ? t('venues.form.pinHint') : undefined}>
      <LocationField location={location} lookup={lookup} />
      <AreaMap
        height={MAP_HEIGHT}
        viewport={viewport}
        editableMarker={{position, element, onChange}}
      />
    </Field>
  );
}
