import type {ReactElement} from 'react';
import type {BoardProps} from '../board/types';
import {BallPad} from './BallPad';
import {FrameResultCard} from './FrameResultCard';
import {RespotCard} from './RespotCard';

/** The balls while the frame is in play, and otherwise the next decision. */
export function TableArea({viewModel, layout}: BoardProps): ReactElement {
  const {winner, phase} = viewModel.frame;
  if (winner) {
    return <FrameResultCard viewModel={viewModel} winner={winner} />;
  }
  return phase === 'respot' ? (
    <RespotCard viewModel={viewModel} />
  ) : (
    <BallPad viewModel={viewModel} ballSize={layout.ballSize} />
  );
}
