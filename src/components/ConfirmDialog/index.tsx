import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Keyboard} from 'react-native';
import {DialogView, type Confirmation} from './DialogView';

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

interface PendingConfirmation {
  confirmation: Confirmation;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm>(() => {
  throw new Error('useConfirm() requires a ConfirmDialogProvider ancestor.');
});

export function ConfirmDialogProvider({
  children,
}: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback<Confirm>(confirmation => {
    Keyboard.dismiss();
    return new Promise(resolve => setPending({confirmation, resolve}));
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <DialogView
          {...pending.confirmation}
          onAnswer={isConfirmed => {
            setPending(null);
            pending.resolve(isConfirmed);
          }}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that shows a dialog, and resolves to true if the user confirms. */
export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
