export {loadMatchShots} from './persistence';
export {
  selectBreakById,
  selectBreaks,
  selectMatchById,
  selectMatches,
} from './selectors';
export {deleteBreak, deleteMatch, saveBreak, saveMatch} from './thunks';
export {useMatchShots} from './useMatchShots';
