export * from './selectors';
export {
  activeMatchReducer,
  clearActiveMatch,
  setActiveMatch,
  type ActiveMatchState,
} from './slice';
export * from './thunks';
