import type {play as english} from '../en/play';

export const play: typeof english = {
  resume: {
    inProgress: {status: 'Läuft', action: 'Match fortsetzen'},
    decided: {status: 'Nicht gespeichert', action: 'Ergebnis ansehen'},
    remote: {status: 'Anderes Handy', action: 'Hier fortsetzen'},
  },
  frameScore: 'Frames: %{owner} zu %{opponent}',
  newMatch: 'Neues Match',
  empty: {
    title: 'Der Tisch ist aufgebaut',
    message:
      'Tippe jeden Ball an, der fällt. Framecall zählt mit und sagt den Stand an wie ein Schiedsrichter.',
  },
  noOpponents: {
    title: 'Hier stehen bald deine Rivalen',
    message: 'Speichere ein Match, dann kannst du hier die Revanche starten.',
  },
  recentOpponents: 'Letzte Gegner',
  rematch: 'Revanche',
  rematchWith: 'Revanche gegen %{name}',
  shortFormats: {6: 'Sechs Rote', 10: 'Zehn Rote'},
  standing: {
    leading: '%{won}–%{lost} vorn',
    level: 'es steht %{won}–%{lost}',
    trailing: '%{won}–%{lost} hinten',
  },
  month: {
    title: 'Dieser Monat',
    won: 'Gewonnen',
    lost: 'Verloren',
    highestBreak: 'Top-Break',
  },
  setup: {
    ownerName: 'Dein Name',
    you: 'Du',
    opponent: 'Gegner',
    bestOf: 'Best of',
    longerMatch: 'Mehr als 9 Frames',
    frames: 'Frames',
    framesToWin: '%{count} Frames zum Sieg',
    reds: 'Rote',
    breaksOff: 'Anstoß',
    toss: 'Münzwurf',
    tossResult: '%{name} gewinnt den Münzwurf und stößt an.',
    voice: 'Ansage',
    voiceHint: 'Sagt Breaks und Spielstand an',
    venue: 'Club',
    start: 'Match starten',
  },
  handicap: {
    title: 'Vorgabe',
    player: 'Wer bekommt eine Vorgabe?',
    remove: 'Ohne Vorgabe spielen',
    points: 'Punkte in jedem Frame',
    invalidPoints: 'Gib eine ganze Zahl von 1 bis %{max} ein.',
    summary: '%{name} beginnt mit %{points}',
  },
  replace: {
    title: 'Ein Match läuft noch',
    unplayed:
      'Gegen %{name} wurde noch nichts gezählt. Das neue Match ersetzt es.',
    unfinished:
      'Dein Match gegen %{name} wird als nicht beendet gespeichert. Die Breaks bleiben in deiner Bilanz.',
    decided:
      'Dein Ergebnis gegen %{name} wird zuerst in deiner Bilanz gespeichert.',
    saveAndStart: 'Speichern und starten',
    start: 'Neues Match starten',
  },
};
