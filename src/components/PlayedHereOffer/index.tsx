import {useState, type ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {PlayedHereButton} from 'components/PlayedHereButton';
import type {VenueReference} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';

/** Asks a signed-in user to confirm the venue of a match. */
export function PlayedHereOffer({
  venue,
}: {
  venue: VenueReference;
}): ReactElement | null {
  const {t} = useTranslation();
  const {status} = useSession();
  const [isConfirmed, setIsConfirmed] = useState(false);

  if (status !== 'signedIn') {
    return null;
  }
  return (
    <ListGroup testID="played-here-offer">
      <ListRow
        title={venue.name}
        subtitle={t(
          isConfirmed
            ? 'venues.confirmedRecently'
            : 'venues.page.playedHereOffer',
        )}
        action={
          isConfirmed ? (
            <Icon name="check-circle" color="success" />
          ) : (
            <PlayedHereButton
              venueId={venue.id}
              size="small"
              icon="check-circle-outline"
              onConfirmed={() => setIsConfirmed(true)}
            />
          )
        }
      />
    </ListGroup>
  );
}
