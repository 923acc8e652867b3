import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {BannerProps} from 'components/Banner';
import {ToastView} from './ToastView';

const TOAST_DURATION_MS = 4000;

type ShowToast = (message: string, tone?: BannerProps['tone']) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast() requires a ToastProvider ancestor.');
});

export function ToastProvider({children}: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<BannerProps | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({message, tone});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastView {...toast} />}
    </ToastContext>
  );
}

/** Returns a function that shows a message for a few seconds. `tone` defaults to `success`. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
