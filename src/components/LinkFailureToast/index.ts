import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';

/** Returns the rejection handler for a call to the link service. */
export function useLinkFailureToast(): () => void {
  const {t} = useTranslation();
  const showToast = useToast();
  return () => showToast(t('account.linkFailure'), 'error');
}
