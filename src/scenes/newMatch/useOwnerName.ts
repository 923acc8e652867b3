import {useAppSelector} from 'data/redux/hooks';
import {selectSettings} from 'data/redux/settings';
import {selectUser} from 'data/session';

/** The profile's name or the guest's. Empty until a guest has given one. */
export function useOwnerName(): string {
  return useAppSelector(
    state => selectUser(state)?.displayName ?? selectSettings(state).guestName,
  );
}
