import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useLinkFailureToast} from 'components/LinkFailureToast';
import {formatDistrict} from 'domain/postcodes';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';
import type {LocationLookup} from './useLocationLookup';

/** Explains a failed lookup, or offers the other country's reading of a postcode. */
export function LookupNotice({
  lookup,
}: {
  lookup: LocationLookup;
}): ReactElement | null {
  const {t} = useTranslation();
  const {links} = useServices();
  const showLinkFailure = useLinkFailureToast();
  const {failure, alternative} = lookup;

  if (failure) {
    const settingsAction = {
      testID: 'open-app-settings',
      label: t('venues.location.openSettings'),
      onPress: () => links.openAppSettings().catch(showLinkFailure),
    };
    return (
      <Banner
        testID="location-failure"
        icon="map-marker-question-outline"
        message={t(`venues.location.failures.${failure}`)}
        action={failure === 'denied' ? settingsAction : undefined}
      />
    );
  }
  if (!alternative) {
    return null;
  }
  return (
    <Banner
      icon="earth"
      message={t('venues.location.alternative', {
        district: formatDistrict(alternative),
        country: t(`common.countries.${alternative.country}`),
      })}
      action={{
        testID: 'use-alternative-district',
        label: t('venues.location.useAlternative'),
        onPress: () => lookup.selectDistrict(alternative),
      }}
    />
  );
}
