import type {ReactElement} from 'react';
import {View} from 'react-native';
import {FollowUpChips} from '../controls/FollowUpChips';
import {FoulBar} from '../controls/FoulBar';
import {TableArea} from '../controls/TableArea';
import {EndTurnButton, UndoButton} from '../controls/TurnButtons';
import {styles} from '../styles';
import {FigureRow} from './FigureRow';
import {PlayerPanel} from './PlayerPanel';
import {ScoreboardHeader} from './ScoreboardHeader';
import type {BoardProps} from './types';

const MIN_BUTTON_WIDTH_WITH_ICON = 120;

export function LandscapeBoard({viewModel, layout}: BoardProps): ReactElement {
  const gap = layout.rowGap;
  const sideColumn = {gap, width: layout.panelWidth};
  const buttonProps = {
    size: 'medium',
    style: styles.landscapeAction,
    ...(layout.panelWidth < MIN_BUTTON_WIDTH_WITH_ICON && {icon: undefined}),
  } as const;
  return (
    <View style={styles.flexibleRow}>
      <View style={sideColumn}>
        <PlayerPanel player="owner" viewModel={viewModel} layout={layout} />
        <UndoButton viewModel={viewModel} {...buttonProps} />
      </View>
      <View style={[styles.flexible, {gap}]}>
        <ScoreboardHeader viewModel={viewModel}>
          {viewModel.frame.positionBeforeFoul && (
            <FollowUpChips viewModel={viewModel} isDense />
          )}
        </ScoreboardHeader>
        <FigureRow viewModel={viewModel} layout={layout} />
        <TableArea viewModel={viewModel} layout={layout} />
        <FoulBar viewModel={viewModel} />
      </View>
      <View style={sideColumn}>
        <PlayerPanel player="opponent" viewModel={viewModel} layout={layout} />
        <EndTurnButton viewModel={viewModel} {...buttonProps} />
      </View>
    </View>
  );
}
