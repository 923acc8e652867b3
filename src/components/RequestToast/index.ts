import {useToast} from 'components/Toast';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';

type ShowOutcome = (
  request: Promise<unknown>,
  successMessage: string,
) => Promise<boolean>;

/** Returns a function that shows a request's outcome in a toast, and resolves to true on success. */
export function useRequestToast(): ShowOutcome {
  const {t} = useTranslation();
  const showToast = useToast();
  return async (request, successMessage) => {
    try {
      await request;
      showToast(successMessage, 'success');
      return true;
    } catch (error) {
      showToast(getErrorMessage(error, t), 'error');
      return false;
    }
  };
}
