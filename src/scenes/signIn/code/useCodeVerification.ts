import {useState} from 'react';
import {toApiError, useVerifySignInCodeMutation} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';
import {CODE_LENGTH, parseCode} from './parseCode';

interface CodeVerification {
  code: string;
  error: string | undefined;
  isVerifying: boolean;
  /** False for a refused code, since each submission uses up an attempt. */
  canSubmit: boolean;
  /** Keeps the digits of `text`, and verifies them once there are six. */
  changeCode: (text: string) => void;
  submitCode: () => void;
}

export function useCodeVerification(email: string): CodeVerification {
  const {t} = useTranslation();
  const {completeSignIn} = useSession();
  const [sendVerification, verification] = useVerifySignInCodeMutation();
  const [code, setCode] = useState('');
  // After a success, the screen stays until the account's data is open.
  const isVerifying = verification.isLoading || verification.isSuccess;
  const isRefused =
    verification.isError &&
    toApiError(verification.error).code === 'invalid_code';

  async function verifyCode(digits: string) {
    const {data} = await sendVerification({
      signInVerification: {email, code: digits},
    });
    if (data) {
      await completeSignIn(data);
    }
  }

  function changeCode(text: string) {
    const digits = parseCode(text, code);
    if (isVerifying || digits === code) {
      return;
    }
    setCode(digits);
    verification.reset();
    if (digits.length === CODE_LENGTH) {
      void verifyCode(digits);
    }
  }

  return {
    code,
    error: verification.error && getErrorMessage(verification.error, t),
    isVerifying,
    canSubmit: code.length === CODE_LENGTH && !isRefused,
    changeCode,
    submitCode: () => verifyCode(code),
  };
}
