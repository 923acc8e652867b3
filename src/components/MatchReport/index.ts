export {FrameTable} from './FrameTable';
export {MatchReportScreen} from './MatchReportScreen';
export {MatchResultCard} from './MatchResultCard';
export {MatchStatistics} from './MatchStatistics';
export {ShareMatchButton} from './ShareMatchButton';
