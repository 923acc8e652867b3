import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  message: {title: 'Neue Nachricht', body: 'Jemand hat dir geschrieben.'},
  invite: {
    title: 'Neue Einladung',
    body: 'Jemand hat dich zu einem Spiel eingeladen.',
  },
  inviteAccepted: {
    title: 'Das Spiel steht',
    body: 'Deine Einladung wurde angenommen.',
  },
  inviteDeclined: {
    title: 'Einladung abgelehnt',
    body: 'Aus deiner Einladung wird diesmal leider nichts.',
  },
  gameCancelled: {
    title: 'Spiel abgesagt',
    body: 'Dein Gegner hat euer Spiel abgesagt.',
  },
  sharedResult: {
    title: 'Ergebnis bestätigen',
    body: 'Dein Gegner hat dir das Ergebnis eures Matches geschickt.',
  },
};
