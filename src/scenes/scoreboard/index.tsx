import type {ReactElement} from 'react';
import {View} from 'react-native';
import {selectActiveMatch, selectMatchState} from 'data/redux/activeMatch';
import {useAppSelector} from 'data/redux/hooks';
import type {ActiveMatch} from 'domain/record/types';
import type {MatchState} from 'domain/scoring';
import {LandscapeBoard} from './board/LandscapeBoard';
import {PortraitBoard} from './board/PortraitBoard';
import {useScoreboardLayout} from './layout';
import {ScoreboardSheets} from './sheets/ScoreboardSheets';
import {styles} from './styles';
import {useScoreboardViewModel} from './useScoreboardViewModel';

function Scoreboard({
  match,
  matchState,
}: {
  match: ActiveMatch;
  matchState: MatchState;
}) {
  const viewModel = useScoreboardViewModel(match, matchState);
  const layout = useScoreboardLayout();
  const Board = layout.variant === 'landscape' ? LandscapeBoard : PortraitBoard;
  return (
    <View testID="scoreboard" style={[styles.screen, layout.padding]}>
      <Board viewModel={viewModel} layout={layout} />
      <ScoreboardSheets viewModel={viewModel} />
    </View>
  );
}

export function ScoreboardScene(): ReactElement | null {
  const match = useAppSelector(selectActiveMatch);
  const matchState = useAppSelector(selectMatchState);
  // Save and Discard clear the match while this scene is under Match Summary.
  return (
    match && matchState && <Scoreboard match={match} matchState={matchState} />
  );
}
