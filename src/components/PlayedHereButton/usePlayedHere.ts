import {useToast} from 'components/Toast';
import {useConfirmVenueMutation} from 'data/api';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import {useServices} from 'services/context';

interface PlayedHere {
  /** Reports the outcome in a toast, and never rejects. It needs a signed-in user. */
  confirmVenue: (venueId: string) => Promise<void>;
  isConfirming: boolean;
}

export function usePlayedHere(): PlayedHere {
  const {t} = useTranslation();
  const {haptics} = useServices();
  const showToast = useToast();
  const [sendConfirmation, {isLoading}] = useConfirmVenueMutation();

  async function confirmVenue(venueId: string): Promise<void> {
    const {error} = await sendConfirmation({id: venueId});
    if (error) {
      showToast(getErrorMessage(error, t), 'warning');
      return;
    }
    haptics.trigger('success');
    showToast(t('venues.page.playedHereThanks'), 'success');
  }

  return {confirmVenue, isConfirming: isLoading};
}
