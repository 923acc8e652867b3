import type {ScoreboardLayout} from '../layout';
import type {ViewModelProps} from '../useScoreboardViewModel';

export interface BoardProps extends ViewModelProps {
  layout: ScoreboardLayout;
}
