import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useToast} from 'components/Toast';
import {VenueDetailField} from 'components/VenueDetailField';
import {
  useCompleteVenueMutation,
  type Venue,
  type VenueDetails,
} from 'data/api';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {venueDetailsSchema} from 'domain/venue/venueSchema';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';

const OPTIONAL_DETAILS = ['tables', 'phone'] as const;

/** Lets any user fill in the table count or phone that `venue` lacks. */
export function MissingDetails({venue}: {venue: Venue}): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [completeVenue, {error, isLoading, reset}] = useCompleteVenueMutation();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(venueDetailsSchema),
    defaultValues: {tables: '', phone: ''},
  });
  const texts = useWatch({control});
  const missingDetails = OPTIONAL_DETAILS.filter(
    name => venue[name] === undefined,
  );
  const hasInput = missingDetails.some(name => texts[name]?.trim());

  function openSheet(): void {
    reset();
    setIsOpen(true);
  }

  async function saveDetails(values: VenueDetails): Promise<void> {
    const venueDetails = Object.fromEntries(
      missingDetails.map(name => [name, values[name]]),
    );
    const result = await completeVenue({id: venue.id, venueDetails});
    if (!result.error) {
      setIsOpen(false);
      showToast(t('venues.page.missing.thanks'), 'success');
    }
  }

  const submitForm = useSingleFlight(handleSubmit(saveDetails));

  return (
    <>
      {missingDetails.length > 0 && (
        <ListGroup>
          <ListRow
            testID="add-details"
            icon="pencil-plus-outline"
            title={t(
              `venues.page.missing.${missingDetails.length > 1 ? 'both' : missingDetails[0]}`,
            )}
            subtitle={t('venues.page.missing.hint')}
            onPress={openSheet}
          />
        </ListGroup>
      )}
      <Sheet
        visible={isOpen}
        title={t('venues.page.missing.title')}
        onClose={() => setIsOpen(false)}>
        {missingDetails.map(name => (
          <VenueDetailField key={name} control={control} name={name} />
        ))}
        {error && <Banner tone="error" message={getErrorMessage(error, t)} />}
        <Button
          testID="save-details"
          variant="accent"
          label={t('common.save')}
          disabled={!hasInput}
          loading={isLoading}
          onPress={submitForm}
        />
      </Sheet>
    </>
  );
}
