export const notifications = {
  message: {title: 'New note', body: 'A player has sent you a note.'},
  invite: {
    title: 'New invitation',
    body: 'A player has invited you to a game.',
  },
  inviteAccepted: {
    title: 'Game on',
    body: 'Your invitation has been accepted.',
  },
  inviteDeclined: {
    title: 'Invitation declined',
    body: "The player you invited can't make it.",
  },
  gameCancelled: {
    title: 'Game cancelled',
    body: 'Your opponent has called off your game.',
  },
  sharedResult: {
    title: 'Result to confirm',
    body: 'Your opponent has sent you the result of your match.',
  },
};
