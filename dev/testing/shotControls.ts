import type {Shot} from 'domain/scoring';
import {parseShots} from './shotNotation';

function listTestIdsOfShot(shot: Shot): string[] {
  switch (shot.kind) {
    case 'pot':
      return [`ball-${shot.value}`];
    case 'foul':
      return [`foul-${shot.value}`];
    case 'endTurn':
      return ['end-turn'];
    case 'freeBall':
      return ['free-ball'];
    case 'playAgain':
      return ['play-again'];
    case 'replaceBalls':
      return ['replace-balls'];
    case 'removeRed':
      return ['remove-red'];
    case 'respotBlack':
      return [`respot-${shot.firstPlayer}`];
    case 'rerack':
      return ['scoreboard-menu', 'menu-rerack', 'dialog-confirm'];
    case 'endFrame':
      return [
        'scoreboard-menu',
        'menu-end-frame',
        `winner-${shot.winner}`,
        'confirm-end-frame',
      ];
    default:
      throw new Error(`A shot of kind "${shot.kind}" needs typed input`);
  }
}

/** Lists the test IDs to press, in order, to score `notation`. `|` is Next frame. */
export function listControlTestIds(notation: string): string[] {
  return notation
    .split('|')
    .flatMap((frameNotation, index) => [
      ...(index > 0 ? ['next-frame'] : []),
      ...parseShots(frameNotation).flatMap(listTestIdsOfShot),
    ]);
}
