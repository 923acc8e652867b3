import type {Shot} from 'domain/scoring';
import type {Translate} from './translator';

/** Names `shot` as its scoreboard control does. */
export function formatShotLabel(shot: Shot, t: Translate): string {
  switch (shot.kind) {
    case 'pot':
      return t(`common.balls.${shot.value}`);
    case 'foul':
      return t('scoreboard.shots.foul', {value: shot.value});
    default:
      return t(`scoreboard.shots.${shot.kind}`);
  }
}
