import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {IconButton} from 'components/IconButton';
import {TextField} from 'components/TextField';
import type {SearchLocation} from 'data/redux/searchArea';
import {useTranslation, type Translate} from 'i18n';
import {colors, sizes} from 'theme';
import {LookupNotice} from './LookupNotice';
import type {LocationLookup} from './useLocationLookup';

export {getViewport} from './getViewport';
export {LookupNotice} from './LookupNotice';
export {useLocationLookup} from './useLocationLookup';

export function getLocationName(
  location: SearchLocation,
  t: Translate,
): string {
  switch (location.source) {
    case 'postcode':
      return location.label;
    case 'country':
      return t(`common.countries.${location.country}`);
    default:
      return t(`venues.location.${location.source}`);
  }
}

function LocateButton({lookup}: {lookup: LocationLookup}) {
  const {t} = useTranslation();
  return lookup.isLocating ? (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.alert}
      style={styles.spinner}
    />
  ) : (
    <IconButton
      testID="locate"
      icon="crosshairs-gps"
      color="alert"
      label={t('venues.location.useGps')}
      onPress={lookup.locateDevice}
    />
  );
}

/** The postcode field with its GPS button. It shows the location's name until focused. */
export function LocationField({
  lookup,
}: {
  lookup: LocationLookup;
}): ReactElement {
  const {t} = useTranslation();
  const {location, draft, setDraft, unknownPostcode} = lookup;
  const locationName = location ? getLocationName(location, t) : '';
  return (
    <>
      <TextField
        ref={lookup.inputRef}
        testID="postcode"
        label={t('venues.location.label')}
        hideLabel
        icon="magnify"
        placeholder={t('venues.location.placeholder')}
        autoCapitalize="characters"
        autoComplete="postal-code"
        autoCorrect={false}
        enterKeyHint="search"
        value={draft ?? unknownPostcode ?? locationName}
        onChangeText={setDraft}
        onFocus={() => setDraft(text => text ?? unknownPostcode ?? '')}
        onBlur={() => setDraft(text => text || null)}
        onSubmitEditing={lookup.submitPostcode}
        trailing={
          <>
            {draft ? (
              <IconButton
                testID="search-postcode"
                icon="arrow-right"
                label={t('venues.location.search')}
                onPress={lookup.submitPostcode}
              />
            ) : null}
            <LocateButton lookup={lookup} />
          </>
        }
      />
      <LookupNotice lookup={lookup} />
    </>
  );
}

const styles = StyleSheet.create({spinner: {width: sizes.touchTarget}});
