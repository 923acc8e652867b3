import {api, type ProfileInput, type Session, type User} from 'data/api';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {createContext, useContext, useMemo} from 'react';
import type {AccountManager} from './AccountManager';
import {selectSessionStatus, selectUser} from './slice';
import type {SessionStatus} from './types';

export const AccountManagerContext = createContext<AccountManager | null>(null);

interface SessionActions {
  continueAsGuest: () => Promise<void>;
  completeSignIn: (session: Session) => Promise<void>;
  /** Rejects with an `ApiError`. */
  saveProfile: (profile: ProfileInput) => Promise<User>;
  signOut: () => Promise<void>;
  /** Rejects with an `ApiError`. */
  deleteAccount: () => Promise<void>;
}

interface SessionHookResult extends SessionActions {
  status: SessionStatus;
  /** Cached on the phone. `displayName` is absent until Profile Setup. */
  user: User | null;
}

export function useSession(): SessionHookResult {
  const manager = useContext(AccountManagerContext);
  if (manager === null) {
    throw new Error('useSession() requires a DataProvider ancestor.');
  }
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSessionStatus);
  const user = useAppSelector(selectUser);
  const actions = useMemo<SessionActions>(
    () => ({
      continueAsGuest: () => manager.continueAsGuest(),
      completeSignIn: session => manager.completeSignIn(session),
      saveProfile: profileInput =>
        dispatch(api.endpoints.updateMe.initiate({profileInput})).unwrap(),
      signOut: () => manager.signOut(),
      deleteAccount: () => manager.deleteAccount(),
    }),
    [dispatch, manager],
  );
  return {status, user, ...actions};
}
