import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {AnswerButtons} from 'components/SenderCard/AnswerButtons';
import type {Invite} from 'data/api';
import {useTranslation} from 'i18n';
import type {InviteActions} from './useInviteActions';

interface InviteButtonsProps {
  /** Open, or accepted and not yet ended. */
  invite: Invite;
  actions: InviteActions;
}

export function InviteButtons({
  invite,
  actions,
}: InviteButtonsProps): ReactElement {
  const {t} = useTranslation();
  if (invite.status === 'accepted') {
    return (
      <Button
        testID="start-game"
        size="medium"
        icon="play"
        label={t(
          actions.isBeingPlayed
            ? 'play.resume.inProgress.action'
            : 'play.setup.start',
        )}
        onPress={actions.openMatch}
      />
    );
  }
  if (actions.isAuthor) {
    return (
      <Button
        testID="cancel-invite"
        size="medium"
        color="alert"
        label={t('community.invite.cancelInvite.action')}
        loading={actions.isCancelling}
        onPress={actions.confirmCancellation}
      />
    );
  }
  if (!invite.to) {
    return (
      <Button
        testID="accept-invite"
        size="medium"
        label={t('community.invite.acceptOpen')}
        loading={actions.isAccepting}
        onPress={actions.acceptInvite}
      />
    );
  }
  return (
    <AnswerButtons
      subject="invite"
      acceptLabel={t('community.invite.accept')}
      declineQuestion={{
        title: t('community.invite.declineTitle'),
        message: t('community.invite.declineMessage', {
          name: invite.from.displayName,
        }),
      }}
      onAccept={actions.acceptInvite}
      onDecline={actions.declineInvite}
    />
  );
}
