export const play = {
  resume: {
    inProgress: {status: 'In progress', action: 'Resume match'},
    decided: {status: 'Not saved yet', action: 'Review and save'},
    remote: {status: 'Other phone', action: 'Resume on this phone'},
  },
  frameScore: 'Frames: %{owner} to %{opponent}',
  newMatch: 'New match',
  empty: {
    title: 'The table is set',
    message:
      'Tap each ball as it drops. Framecall keeps the score and calls it like a referee.',
  },
  noOpponents: {
    title: 'Your rivals will line up here',
    message: 'Save a match, and a rematch is one tap away.',
  },
  recentOpponents: 'Recent opponents',
  rematch: 'Rematch',
  rematchWith: 'Rematch with %{name}',
  shortFormats: {6: 'Six reds', 10: 'Ten reds'},
  standing: {
    leading: 'you lead %{won}–%{lost}',
    level: 'level at %{won}–%{lost}',
    trailing: 'you trail %{won}–%{lost}',
  },
  month: {
    title: 'This month',
    won: 'Won',
    lost: 'Lost',
    highestBreak: 'High break',
  },
  setup: {
    ownerName: 'Your name',
    you: 'You',
    opponent: 'Opponent',
    bestOf: 'Best of',
    longerMatch: 'More than 9 frames',
    frames: 'Frames',
    framesToWin: 'First to %{count} frames',
    reds: 'Reds',
    breaksOff: 'Breaks off',
    toss: 'Toss',
    tossResult: '%{name} won the toss and breaks off.',
    voice: 'Referee voice',
    voiceHint: 'Calls breaks and scores',
    venue: 'Venue',
    start: 'Start match',
  },
  handicap: {
    title: 'Handicap',
    player: 'Who gets a start?',
    remove: 'Play without a handicap',
    points: 'Points in every frame',
    invalidPoints: 'Enter a whole number from 1 to %{max}.',
    summary: '%{name} starts on %{points}',
  },
  replace: {
    title: 'You have a match on',
    unplayed:
      'Nothing has been scored against %{name} yet. The new match takes its place.',
    unfinished:
      'Your match with %{name} will be saved as unfinished. Its breaks stay in your record.',
    decided: 'Your result against %{name} will be saved to your record first.',
    saveAndStart: 'Save it and start',
    start: 'Start the new match',
  },
};
