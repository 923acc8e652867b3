export {FrameTable} from './FrameTable';
export {MatchBreakList} from './MatchBreakList';
export {MatchResultCard} from './MatchResultCard';
export {MatchStatistics} from './MatchStatistics';
export {ShareMatchButton} from './ShareMatchButton';
