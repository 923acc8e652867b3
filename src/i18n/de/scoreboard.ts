import type {scoreboard as english} from '../en/scoreboard';

export const scoreboard: typeof english = {
  voice: 'Schiedsrichterstimme',
  undo: 'Rückgängig',
  foul: 'Foul',
  shots: {
    foul: 'Foul %{value}',
    endTurn: 'Wechsel',
    freeBall: 'Freeball gelocht',
    playAgain: 'Erneut spielen',
    replaceBalls: 'Bälle zurück',
    removeRed: 'Rote gefallen',
    editTable: 'Restpunkte ändern',
    enteredBreak: 'Break eintragen',
    respotBlack: 'Schwarz neu aufgesetzt',
    rerack: 'Neu aufbauen',
    endFrame: 'Frame aufgeben oder beenden',
  },
  panel: {
    atTable: 'Am Tisch',
    frames: 'Frames',
    snookersNeeded: {
      one: 'Braucht 1 Snooker',
      other: 'Braucht %{count} Snooker',
    },
    personalBest: 'Neuer Rekord',
  },
  figures: {
    break: 'Break',
    ahead: 'Vorne',
    behind: 'Hinten',
    level: 'Gleich',
    remaining: 'Rest',
    reds: 'Rote',
    notEnough: 'Reicht nicht zum Aufholen',
  },
  notable: {
    mark: '%{points} von %{name} als Highlight',
    marked: 'Highlight: %{points} von %{name}',
  },
  ballOn: {
    colour: '%{name} spielt auf eine Farbe',
    breakOff: '%{name} stößt an',
    1: '%{name} spielt auf Rot',
    2: '%{name} spielt auf Gelb',
    3: '%{name} spielt auf Grün',
    4: '%{name} spielt auf Braun',
    5: '%{name} spielt auf Blau',
    6: '%{name} spielt auf Pink',
    7: '%{name} spielt auf Schwarz',
  },
  respot: {question: 'Gleichstand. Wer beginnt?', first: '%{name} beginnt'},
  result: {
    frame: '%{name} gewinnt den Frame',
    match: '%{name} gewinnt das Match',
    highBreak: 'Top-Break',
    nextFrame: 'Nächster Frame',
    summary: 'Zum Ergebnis',
  },
  table: {
    redsLeft: 'Rote auf dem Tisch',
    lowestColour: 'Niedrigste Farbe auf dem Tisch',
    lowestColourHint: 'Wähle sie, sobald keine Rote mehr liegt.',
    cleared: 'Tisch abgeräumt',
  },
  editRemaining: {
    override: 'Restpunkte',
    overrideHint:
      'Diese Bälle ergeben %{points}. Eine eigene Zahl gilt bis zum nächsten gelochten Ball.',
    overrideError: 'Gib eine ganze Zahl von 0 bis 147 ein.',
    submit: 'Übernehmen',
  },
  enterBreak: {
    intro:
      '%{name} ist am Tisch. Gib an, was nach dem Break noch liegt, dann die Punkte.',
    introContinued:
      '%{name} steht bei einem Break von %{points}. Gib an, was noch liegt, dann die Punkte seitdem.',
    points: 'Punkte',
    range: 'Diese Bälle ergeben %{range}.',
    twoTotals: 'Diese Bälle ergeben %{min} oder %{max}.',
    rangeExcept: 'Diese Bälle ergeben %{range}, aber nicht %{skipped}.',
    required: 'Gib die Punkte als ganze Zahl ein.',
    impossible: 'Diese Punktzahl ist nicht möglich.',
    noBallsPotted: 'Nimm zuerst die gelochten Bälle vom Tisch.',
    submit: 'Eintragen und wechseln',
  },
  endFrame: {question: 'Wer hat den Frame gewonnen?', submit: 'Frame beenden'},
  rerack: {
    title: 'Frame neu aufbauen?',
    message:
      'Bälle und Punkte gehen zurück auf Anfang, und die Breaks dieses Frames zählen nicht.',
  },
  endMatch: 'Match beenden',
  history: {
    title: 'Frame-Verlauf',
    hint: 'Tippe zum Korrigieren auf eine Farbe oder ein Foul. Der Stern markiert ein Break als Highlight.',
    emptyTitle: 'Noch keine Punkte',
    emptyMessage: 'Hier siehst du jedes Break und jedes Foul dieses Matches.',
    emptyAction: 'Zurück zum Spielstand',
    inProgress: 'Läuft',
    wonBy: 'Gewonnen von %{name}',
    entered: '%{points} von Hand eingetragen',
    freeBall: 'Freeball +%{points}',
  },
  correction: {
    open: '%{shot} korrigieren',
    potTitle: 'Welche Farbe war es?',
    foulTitle: 'Wie viele Foulpunkte?',
    hint: 'Der Frame wird ab diesem Stoß neu gezählt.',
    done: 'Stoß korrigiert',
    notCorrectable: 'Dieser Stoß lässt sich nicht ändern.',
    illegalLaterShot:
      'Damit wäre Stoß %{number} unmöglich: „%{shot}“ mit %{name} am Tisch. Mach zuerst alles bis dahin rückgängig.',
    frameUnfinished:
      'Damit wäre dieser Frame nicht entschieden, und Frame %{number} hat schon begonnen.',
    matchDecided:
      'Damit wäre das Match vor Frame %{number} zu Ende, der schon begonnen hat.',
  },
};
