import type {ComponentProps, ReactElement} from 'react';
import {Button} from 'components/Button';
import {useToast} from 'components/Toast';
import {useConfirmVenueMutation} from 'data/api';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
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
  const showToast = useToast();
  const [confirmVenue, {isLoading}] = useConfirmVenueMutation();

  async function handlePress(): Promise<void> {
    const {error} = await confirmVenue({id: venueId});
    if (error) {
      showToast(getErrorMessage(error, t), 'warning');
      return;
    }
    haptics.trigger('success');
    showToast(t('venues.page.playedHereThanks'), 'success');
    onConfirmed?.();
  }

  return (
    <Button
      testID="played-here"
      label={t('venues.page.playedHere')}
      loading={isLoading}
      onPress={handlePress}
      {...props}
    />
  );
}
