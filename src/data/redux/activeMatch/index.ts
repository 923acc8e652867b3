export * from './selectors';
export {activeMatchReducer, clearActiveMatch, setActiveMatch} from './slice';
export * from './thunks';
