import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {setActiveMatch} from 'data/redux/activeMatch';
import type {ActiveMatch} from 'domain/record/types';
import {pressControls} from './interactions';
import {renderApp, type RenderedApp} from './renderApp';
import {listControlTestIds} from './shotControls';
import {buildActiveMatch} from './shotNotation';

/** Renders the app on the Scoreboard of Alex against Jo, after the shots in `notation`. */
export async function renderScoreboard(
  notation = '',
  overrides: Partial<ActiveMatch> = {},
): Promise<RenderedApp> {
  resizeWindow(390, 844);
  const app = await renderApp();
  await app.dispatch(setActiveMatch(buildActiveMatch(notation, overrides)));
  await app.navigate('Scoreboard');
  return app;
}

export function resizeWindow(width: number, height: number): void {
  act(() => Dimensions.set({window: {width, height, scale: 2, fontScale: 1}}));
}

export function pressShots(notation: string): Promise<void> {
  return pressControls(...listControlTestIds(notation));
}

/** Returns the numbers that the elements with `testIds` show. */
export function readFigures(...testIds: string[]): number[] {
  return testIds.map(testId =>
    Number(screen.getByTestId(testId).props.children),
  );
}

export function readScores(): number[] {
  return readFigures('score-owner', 'score-opponent');
}
