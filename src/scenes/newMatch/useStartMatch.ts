import {useNavigation} from '@react-navigation/native';
import {useConfirm} from 'components/ConfirmDialog';
import {useSingleFlight} from 'data/api/useSingleFlight';
import {
  selectActiveMatch,
  startMatch,
  type NewMatch,
} from 'data/redux/activeMatch';
import {useAppStore} from 'data/redux/hooks';
import {saveMatch} from 'data/redux/record';
import {selectSettings} from 'data/redux/settings';
import {createSavedMatch} from 'domain/record/savedMatch';
import type {ActiveMatch, MatchHeader} from 'domain/record/types';
import {getOtherPlayer, hasShots, replayMatch} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {useOwnerName} from './useOwnerName';

interface MatchStarter {
  /** `onStarted` must leave the screen. It is not called if the user keeps the match in progress. */
  requestMatch: (newMatch: NewMatch, onStarted: () => void) => Promise<void>;
  /** Repeats the set-up of `previous` with the other breaker, and opens the scoreboard. */
  startRematch: (previous: MatchHeader) => Promise<void>;
}

/**
 * Starts matches. A match in progress is replaced only after confirmation, and
 * is saved first if it has any shots.
 */
export function useStartMatch(): MatchStarter {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const confirm = useConfirm();
  const ownerName = useOwnerName();

  async function tryCloseMatch(match: ActiveMatch): Promise<boolean> {
    const title = t('play.replace.title');
    const values = {name: match.opponentName};
    if (!hasShots(match.frameShots)) {
      return confirm({
        title,
        message: t('play.replace.unplayed', values),
        confirmLabel: t('play.replace.start'),
      });
    }

    const isDecided = replayMatch(match, match.frameShots).winner !== null;
    const isConfirmed = await confirm({
      title,
      message: t(
        isDecided ? 'play.replace.decided' : 'play.replace.unfinished',
        values,
      ),
      confirmLabel: t('play.replace.saveAndStart'),
    });
    if (isConfirmed) {
      const status = isDecided ? 'finished' : 'abandoned';
      await store.dispatch(
        saveMatch(createSavedMatch(match, status, new Date().toISOString())),
      );
    }
    return isConfirmed;
  }

  // A second tap can arrive during the save, or the transition to the scoreboard.
  const requestMatch = useSingleFlight(
    async (newMatch: NewMatch, onStarted: () => void) => {
      if (!navigation.isFocused()) {
        return;
      }
      const currentMatch = selectActiveMatch(store.getState());
      const canStart =
        currentMatch === null || (await tryCloseMatch(currentMatch));
      if (canStart) {
        store.dispatch(startMatch(newMatch));
        onStarted();
      }
    },
  );

  function startRematch(previous: MatchHeader): Promise<void> {
    const rematch: NewMatch = {
      ownerName: ownerName || previous.ownerName,
      opponentName: previous.opponentName,
      opponentUserId: previous.opponentUserId,
      venueId: previous.venueId,
      venueName: previous.venueName,
      bestOf: previous.bestOf,
      redsStart: previous.redsStart,
      firstBreaker: getOtherPlayer(previous.firstBreaker),
      handicapPlayer: previous.handicapPlayer,
      handicapPoints: previous.handicapPoints,
      voiceEnabled: selectSettings(store.getState()).voiceEnabled,
    };
    return requestMatch(rematch, () => navigation.navigate('Scoreboard'));
  }

  return {requestMatch, startRematch};
}
