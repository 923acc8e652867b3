import {useNavigation} from '@react-navigation/native';
import {useConfirm} from 'components/ConfirmDialog';
import {useRequestToast} from 'components/RequestToast';
import {
  useAcceptInviteMutation,
  useCancelInviteMutation,
  useDeclineInviteMutation,
  type Invite,
  type PlayerReference,
} from 'data/api';
import {selectActiveMatch} from 'data/redux/activeMatch';
import {useAppSelector} from 'data/redux/hooks';
import {selectUserId} from 'data/session';
import {useTranslation} from 'i18n';

export interface InviteActions {
  isAuthor: boolean;
  /** Undefined for the user's own open invite that nobody has taken. */
  opponent: PlayerReference | undefined;
  /** The match in progress is against `opponent`. */
  isBeingPlayed: boolean;
  isAccepting: boolean;
  isCancelling: boolean;
  acceptInvite: () => Promise<boolean>;
  declineInvite: () => Promise<boolean>;
  /** Asks first. */
  confirmCancellation: () => Promise<void>;
  /** Returns to the match in progress, or opens New Match with the opponent and the venue. */
  openMatch: () => void;
}

export function useInviteActions(invite: Invite): InviteActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showOutcome = useRequestToast();
  const [accept, {isLoading: isAccepting}] = useAcceptInviteMutation();
  const [cancel, {isLoading: isCancelling}] = useCancelInviteMutation();
  const [decline] = useDeclineInviteMutation();
  const {id, from, to, venue, status} = invite;
  const isAuthor = useAppSelector(selectUserId) === from.id;
  const opponent = isAuthor ? to : from;
  const activeOpponentId = useAppSelector(
    state => selectActiveMatch(state)?.opponentUserId,
  );
  const isBeingPlayed =
    opponent !== undefined && opponent.id === activeOpponentId;

  function openMatch(): void {
    if (isBeingPlayed) {
      // A notification tap can have opened this screen above the scoreboard.
      navigation.navigate('Scoreboard', undefined, {pop: true});
    } else {
      navigation.navigate('NewMatch', {opponent, venue});
    }
  }

  async function confirmCancellation(): Promise<void> {
    const texts = status === 'accepted' ? 'cancelGame' : 'cancelInvite';
    const isConfirmed = await confirm({
      title: t(`community.invite.${texts}.title`),
      message: t(`community.invite.${texts}.message`),
      confirmLabel: t(`community.invite.${texts}.action`),
      cancelLabel: t('community.invite.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await showOutcome(
        cancel({id}).unwrap(),
        t(`community.invite.${texts}.done`),
      );
    }
  }

  return {
    isAuthor,
    opponent,
    isBeingPlayed,
    isAccepting,
    isCancelling,
    acceptInvite: () =>
      showOutcome(accept({id}).unwrap(), t('community.invite.accepted')),
    declineInvite: () =>
      showOutcome(decline({id}).unwrap(), t('community.invite.declined')),
    confirmCancellation,
    openMatch,
  };
}
