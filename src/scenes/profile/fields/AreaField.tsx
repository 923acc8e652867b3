import {useState, type ReactElement} from 'react';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {
  getLocationName,
  LookupNotice,
  useLocationLookup,
} from 'components/LocationField';
import {SheetRow} from 'components/SheetRow';
import {TextField} from 'components/TextField';
import type {Country} from 'domain/geography/types';
import {formatDistrict, resolvePostcode, type District} from 'domain/postcodes';
import {useTranslation} from 'i18n';
import type {Area} from '../profileForm';

interface AreaFieldProps {
  country: Country;
  value: Area;
  onChange: (value: Area) => void;
}

function AreaSearch({country, value, onChange}: AreaFieldProps) {
  const {t} = useTranslation();
  const [postcode, setPostcode] = useState('');
  // Null before a search, empty for an unknown postcode, and two for an ambiguous one.
  const [candidates, setCandidates] = useState<District[] | null>(null);
  const lookup = useLocationLookup(null, found =>
    onChange({...found.center, name: getLocationName(found, t)}),
  );

  function searchPostcode() {
    const resolution = resolvePostcode(postcode, country);
    if (!resolution) {
      setCandidates([]);
    } else if (resolution.alternative) {
      setCandidates([resolution.district, resolution.alternative]);
    } else {
      lookup.selectDistrict(resolution.district);
    }
  }

  return (
    <>
      <TextField
        ref={lookup.inputRef}
        testID="area-postcode"
        label={t('account.area.postcode')}
        placeholder={t('account.area.placeholder')}
        hint={t('account.area.hint')}
        error={candidates?.length === 0 ? t('account.area.unknown') : undefined}
        icon="magnify"
        value={postcode}
        onChangeText={text => {
          setPostcode(text);
          setCandidates(null);
        }}
        onSubmitEditing={searchPostcode}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {candidates?.length ? (
        <ListGroup>
          {candidates.map(district => (
            <ListRow
              key={district.country}
              testID={`area-${district.country}`}
              title={formatDistrict(district)}
              subtitle={t(`common.countries.${district.country}`)}
              onPress={() => lookup.selectDistrict(district)}
            />
          ))}
        </ListGroup>
      ) : (
        <Button
          testID="find-area"
          variant="accent"
          label={t('account.area.search')}
          disabled={postcode.trim() === ''}
          onPress={searchPostcode}
        />
      )}
      <Button
        testID="locate-area"
        icon="crosshairs-gps"
        label={t('venues.location.useGps')}
        loading={lookup.isLocating}
        onPress={lookup.locateDevice}
      />
      <LookupNotice lookup={lookup} />
      {value && (
        <Button
          testID="remove-area"
          label={t('account.area.remove')}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}

export function AreaField({
  country,
  value,
  onChange,
}: AreaFieldProps): ReactElement {
  const {t} = useTranslation();
  const summary = value
    ? (value.name ?? t('account.area.stored'))
    : t('account.area.notSet');
  return (
    <SheetRow
      testID="area"
      icon="map-marker-radius-outline"
      title={t('account.area.title')}
      subtitle={summary}>
      {closeSheet => (
        <AreaSearch
          country={country}
          value={value}
          onChange={area => {
            onChange(area);
            closeSheet();
          }}
        />
      )}
    </SheetRow>
  );
}
