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
  sharedResult: {
    title: 'Result to confirm',
    body: 'Your opponent has sent you the result of your match.',
  },
};
