import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ConfirmedBadge} from 'components/ConfirmedBadge';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {Venue} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/settings';
import {useTranslation} from 'i18n';
import {formatDistance} from 'i18n/formatDistance';
import {spacing} from 'theme';

interface VenueRowProps {
  venue: Venue;
  onPress: () => void;
}

export function VenueRow({venue, onPress}: VenueRowProps): ReactElement {
  const {t, language} = useTranslation();
  const {units} = useAppSelector(selectSettings);
  const detail = venue.tables
    ? t('venues.tableCount', {count: venue.tables})
    : venue.address;
  return (
    <ListRow
      testID="venue-row"
      title={venue.name}
      subtitle={
        <View style={styles.details}>
          {detail ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
          {venue.confirmedRecently && <ConfirmedBadge />}
        </View>
      }
      trailing={
        venue.distanceKm !== undefined && (
          <Text variant="bodyStrong">
            {formatDistance(venue.distanceKm, units, language)}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
