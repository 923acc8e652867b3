import type {ReactElement} from 'react';
import {View} from 'react-native';
import {PLAYERS} from 'domain/scoring';
import {FollowUpChips} from '../controls/FollowUpChips';
import {FoulBar} from '../controls/FoulBar';
import {TableArea} from '../controls/TableArea';
import {EndTurnButton, UndoButton} from '../controls/TurnButtons';
import {styles} from '../styles';
import {BallOnStatus} from './BallOnStatus';
import {CurrentBreakRow} from './CurrentBreakRow';
import {FigureRow} from './FigureRow';
import {PlayerPanel} from './PlayerPanel';
import {ScoreboardHeader} from './ScoreboardHeader';
import type {BoardProps} from './types';

export function PortraitBoard({viewModel, layout}: BoardProps): ReactElement {
  const {frame} = viewModel;
  const gap = layout.rowGap;

  return (
    <View style={[styles.portrait, {gap}]}>
      <ScoreboardHeader viewModel={viewModel} />
      <View style={styles.flexibleRow}>
        {PLAYERS.map(player => (
          <PlayerPanel
            key={player}
            player={player}
            viewModel={viewModel}
            layout={layout}
          />
        ))}
      </View>
      <FigureRow viewModel={viewModel} layout={layout} />
      {layout.variant === 'portrait' && (
        <CurrentBreakRow viewModel={viewModel} />
      )}
      <View
        style={{
          gap,
          height: layout.rowHeights.status + gap + layout.padHeight,
        }}>
        {frame.phase === 'playing' && (
          <View style={styles.statusRow}>
            {frame.positionBeforeFoul ? (
              <FollowUpChips viewModel={viewModel} />
            ) : (
              <BallOnStatus viewModel={viewModel} />
            )}
          </View>
        )}
        <TableArea viewModel={viewModel} layout={layout} />
      </View>
      <FoulBar viewModel={viewModel} />
      <View style={[styles.actionRow, {height: layout.rowHeights.actions}]}>
        <UndoButton viewModel={viewModel} style={styles.portraitUndo} />
        <EndTurnButton
          viewModel={viewModel}
          size="large"
          style={styles.portraitEndTurn}
        />
      </View>
    </View>
  );
}
