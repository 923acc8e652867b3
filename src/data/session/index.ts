export {
  selectIsGuest,
  selectIsSignedIn,
  selectSessionStatus,
  selectToken,
  selectUser,
  selectUserId,
} from './slice';
export {useSession} from './useSession';
