import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {toApiError, useRequestSignInCodeMutation} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import {useAndroidBack} from 'navigation/useAndroidBack';

export interface SignInViewModel {
  /** The address that the latest code was requested for. */
  email: string;
  /** When another code can be requested, in epoch milliseconds. Null on the email step. */
  resendAt: number | null;
  isRequestingCode: boolean;
  requestError: string | undefined;
  isGuest: boolean;
  isSessionExpired: boolean;
  /** Resolves to true if the server accepted the request. */
  requestCode: (email: string) => Promise<boolean>;
  changeEmail: () => void;
  continueAsGuest: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const [sendCodeRequest, codeRequest] = useRequestSignInCodeMutation();
  const [email, setEmail] = useState(session.user?.email ?? '');
  const [resendAt, setResendAt] = useState<number | null>(null);
  const isGuest = session.status === 'guest';

  async function requestCode(address: string) {
    setEmail(address);
    const {data, error} = await sendCodeRequest({
      signInCodeRequest: {email: address},
    });
    // A rate-limited request also opens the code step, as the previous code may still be valid.
    const waitSeconds =
      data?.resendAfterSeconds ?? toApiError(error).retryAfterSeconds;
    if (waitSeconds !== undefined) {
      setResendAt(Date.now() + waitSeconds * 1000);
    }
    return data !== undefined;
  }

  function changeEmail() {
    codeRequest.reset();
    setResendAt(null);
  }

  useAndroidBack(resendAt !== null, changeEmail);

  return {
    email,
    resendAt,
    isRequestingCode: codeRequest.isLoading,
    requestError: codeRequest.error && getErrorMessage(codeRequest.error, t),
    isGuest,
    isSessionExpired: session.status === 'expired',
    requestCode,
    changeEmail,
    continueAsGuest: () =>
      isGuest ? navigation.goBack() : session.continueAsGuest(),
  };
}
