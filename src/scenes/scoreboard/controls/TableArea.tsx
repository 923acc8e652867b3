import type {ReactElement} from 'react';
import type {BoardProps} from '../board/types';
import {BallPad} from './BallPad';
import {FrameResultCard} from './FrameResultCard';
import {RespotCard} from './RespotCard';

/** The balls while the frame is in play, and otherwise the next decision. */
export function TableArea({viewModel, layout}: BoardProps): ReactElement {
  switch (viewModel.frame.phase) {
    case 'playing':
      return <BallPad viewModel={viewModel} ballSize={layout.ballSize} />;
    case 'respot':
      return <RespotCard viewModel={viewModel} />;
    case 'finished':
      return <FrameResultCard viewModel={viewModel} />;
  }
}
