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
import {useAppSelector} from 'data/redux/hooks';
import {selectUserId} from 'data/session';
import {useTranslation} from 'i18n';

export interface InviteActions {
  isAuthor: boolean;
  /** Undefined for the user's own open invite that nobody has taken. */
  opponent: PlayerReference | undefined;
  isAccepting: boolean;
  isCancelling: boolean;
  acceptInvite: () => Promise<boolean>;
  declineInvite: () => Promise<boolean>;
  /** Asks first. */
  requestCancellation: () => Promise<void>;
  /** Opens New Match with the opponent and the venue filled in. */
  startMatch: () => void;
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

  async function requestCancellation(): Promise<void> {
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
    isAccepting,
    isCancelling,
    acceptInvite: () =>
      showOutcome(accept({id}).unwrap(), t('community.invite.accepted')),
    declineInvite: () =>
      showOutcome(decline({id}).unwrap(), t('community.invite.declined')),
    requestCancellation,
    startMatch: () => navigation.navigate('NewMatch', {opponent, venue}),
  };
}
