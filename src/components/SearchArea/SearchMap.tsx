import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AreaMap} from 'components/AreaMap';
import {Button} from 'components/Button';
import {getViewport} from 'components/LocationField';
import type {SearchLocation} from 'data/redux/searchArea';
import type {Coordinates} from 'domain/geography/types';
import {useTranslation} from 'i18n';
import type {MapMarker, MapViewport} from 'services/components';
import {colors, radii, shadows, sizes, spacing} from 'theme';

const MAP_HEIGHT = 210;
const COMPACT_MAP_HEIGHT = 170;

interface SearchMapProps {
  location: SearchLocation;
  radiusKm: number;
  markers?: MapMarker[];
  onSearch: (center: Coordinates) => void;
}

export function SearchMap({
  location,
  radiusKm,
  markers = [],
  onSearch,
}: SearchMapProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useWindowDimensions().height < sizes.compactHeight;
  const viewport = useMemo(
    () => getViewport(location, radiusKm),
    [location, radiusKm],
  );
  const [pan, setPan] = useState<{origin: MapViewport; center: Coordinates}>();
  const isWholeCountry = location.source === 'country';
  const centerMarker: MapMarker = {
    id: 'center',
    position: location.center,
    element: <View style={styles.centerDot} />,
  };

  return (
    <AreaMap
      height={isCompact ? COMPACT_MAP_HEIGHT : MAP_HEIGHT}
      viewport={viewport}
      showRadius={!isWholeCountry}
      markers={isWholeCountry ? markers : [centerMarker, ...markers]}
      onPan={center => setPan({origin: viewport, center})}>
      {pan?.origin === viewport && (
        <Button
          testID="search-this-area"
          size="small"
          icon="magnify"
          label={t('venues.map.searchHere')}
          onPress={() => onSearch(pan.center)}
          style={styles.searchButton}
        />
      )}
    </AreaMap>
  );
}

const styles = StyleSheet.create({
  centerDot: {
    width: 17,
    height: 17,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.mapPosition,
  },
  searchButton: {
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
