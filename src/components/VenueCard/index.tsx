import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Card} from 'components/Card';
import {ConfirmedBadge} from 'components/ConfirmedBadge';
import {Text} from 'components/Text';
import type {Venue} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/settings';
import {selectUser} from 'data/session';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {formatDistance} from 'i18n/formatDistance';
import {colors, spacing} from 'theme';

/** A longer name takes more than two lines at the title's size. */
const MAX_TITLE_LENGTH = 36;

interface VenueCardProps {
  venue: Venue;
  distanceKm?: number;
}

export function VenueCard({venue, distanceKm}: VenueCardProps): ReactElement {
  const {t, language} = useTranslation();
  const {units} = useAppSelector(selectSettings);
  const isHomeVenue = useAppSelector(selectUser)?.homeVenueId === venue.id;
  const hasLongName = venue.name.length > MAX_TITLE_LENGTH;
  const details = joinDetails([
    venue.address,
    venue.tables !== undefined && t('venues.tableCount', {count: venue.tables}),
    distanceKm !== undefined && formatDistance(distanceKm, units, language),
  ]);

  return (
    <Card testID="venue-card" variant="cloth" style={styles.card}>
      <Text
        role="heading"
        variant="title"
        style={hasLongName ? styles.longName : styles.name}>
        {venue.name}
      </Text>
      {details ? <Text color="textOnCloth">{details}</Text> : null}
      {(venue.confirmedRecently || isHomeVenue) && (
        <View style={styles.badges}>
          {venue.confirmedRecently && <ConfirmedBadge style={styles.badge} />}
          {isHomeVenue && (
            <Badge
              tone="gold"
              icon="home-heart"
              label={t('venues.page.homeVenue')}
              style={styles.badge}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  name: {fontSize: 25, lineHeight: 32},
  longName: {fontSize: 20, lineHeight: 26},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  badge: {backgroundColor: colors.clothShade},
});
