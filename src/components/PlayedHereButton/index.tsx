import type {ComponentProps, ReactElement} from 'react';
import {Button} from 'components/Button';
import {useRequestToast} from 'components/RequestToast';
import {useConfirmVenueMutation} from 'data/api';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';

interface PlayedHereButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'icon' | 'style'
> {
  venueId: string;
  onConfirmed?: () => void;
}

/** Confirms the venue, and reports the outcome or the refusal's reason in a toast. */
export function PlayedHereButton({
  venueId,
  onConfirmed,
  ...props
}: PlayedHereButtonProps): ReactElement {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showOutcome = useRequestToast();
  const [confirmVenue, {isLoading}] = useConfirmVenueMutation();

  const sendConfirmation = useSingleFlight(async () => {
    const isConfirmed = await showOutcome(
      confirmVenue({id: venueId}).unwrap(),
      t('venues.page.playedHereThanks'),
    );
    if (isConfirmed) {
      haptics.trigger('success');
      onConfirmed?.();
    }
  });

  return (
    <Button
      testID="played-here"
      label={t('venues.page.playedHere')}
      numberOfLines={1}
      loading={isLoading}
      onPress={sendConfirmation}
      {...props}
    />
  );
}
