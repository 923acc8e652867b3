export {sessionExpired} from './actions';
export {
  selectSessionStatus,
  selectToken,
  selectUser,
  selectUserId,
} from './slice';
export type {SessionStatus} from './types';
export {useSession} from './useSession';
