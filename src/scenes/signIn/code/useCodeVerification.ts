import {useState} from 'react';
import {useVerifySignInCodeMutation} from 'data/api';
import {useSession} from 'data/session';
import {useTranslation} from 'i18n';
import {getErrorMessage} from 'i18n/errors';

export const CODE_LENGTH = 6;

interface CodeVerification {
  code: string;
  error: string | undefined;
  isVerifying: boolean;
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

  async function verifyCode(digits: string) {
    const {data} = await sendVerification({
      signInVerification: {email, code: digits},
    });
    if (data) {
      await completeSignIn(data);
    }
  }

  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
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
    changeCode,
    submitCode: () => verifyCode(code),
  };
}
