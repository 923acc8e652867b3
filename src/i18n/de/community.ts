import type {community as english} from '../en/community';

export const community: typeof english = {
  offlineMessage: 'Neues siehst du, sobald du wieder online bist.',
  tooLong: 'Verwende höchstens %{count} Zeichen.',
  ownName: '%{name} (du)',
  findPlayers: 'Spieler finden',
  decline: 'Ablehnen',
  players: {
    heading: 'Offen für Spiele',
    bestBreak: 'Top-Break',
    signedOut: {
      title: 'Finde deinen nächsten Gegner',
      message:
        'Melde dich an, triff Spieler in der Nähe und lade sie zu einem Spiel ein.',
    },
    empty: {
      title: 'Keine Mitspieler in der Nähe',
      message: 'Erweitere die Suche oder frag im Club.',
      widenSearch: 'Im Umkreis von %{radius} suchen',
      findVenue: 'Club finden',
    },
    locationNeeded:
      'Lege einen Heimclub oder eine Gegend fest, damit andere dich finden.',
    setLocation: 'Festlegen',
    hidden: 'Du bist nicht offen für Spiele, daher sieht dich hier niemand.',
    changeListing: 'Ändern',
  },
  player: {
    title: 'Spielerprofil',
    unavailable: 'Diese Person ist nicht mehr erreichbar',
    openToPlay: 'Offen für Spiele',
    noBreak: 'Noch kein Break',
    matches: 'Matches',
    homeVenue: 'Heimclub',
    headToHead: 'Euer direkter Vergleich',
    matchCount: {one: '1 Match', other: '%{count} Matches'},
    sendNote: 'Nachricht senden',
    invite: 'Zum Spiel einladen',
    openProfile: 'Profil von %{name} öffnen',
  },
  block: {
    action: 'Blockieren',
    title: '%{name} blockieren?',
    message:
      'Ihr seht euch nicht mehr und bekommt keine Nachrichten oder Einladungen voneinander. Die Person wird nicht benachrichtigt. In den Einstellungen kannst du das rückgängig machen.',
    done: '%{name} ist blockiert.',
    unblock: 'Freigeben',
    unblockPlayer: '%{name} freigeben',
    undone: '%{name} ist nicht mehr blockiert.',
    explanation:
      'Diese Spieler können dich nicht sehen, anschreiben oder einladen.',
    emptyTitle: 'Du hast niemanden blockiert',
    emptyMessage: 'Blockieren kannst du über das Menü im Spielerprofil.',
  },
  invite: {
    accept: 'Annehmen',
    acceptOpen: 'Einladung annehmen',
    accepted: 'Das Spiel steht. Starte das Match über dein Postfach.',
    declineTitle: 'Einladung ablehnen?',
    declineMessage: 'Wir geben %{name} Bescheid.',
    declined: 'Einladung abgelehnt.',
    startMatch: 'Starten',
    resumeMatch: 'Fortsetzen',
    openVenue: 'Clubseite öffnen',
    keep: 'Behalten',
    cancelShort: 'Absagen',
    cancelInvite: {
      action: 'Zurückziehen',
      title: 'Einladung zurückziehen?',
      message: 'Danach kann sie niemand mehr annehmen.',
      done: 'Einladung zurückgezogen.',
    },
    cancelGame: {
      action: 'Spiel absagen',
      title: 'Spiel absagen?',
      message: 'Es fällt für euch beide aus. Wir geben deinem Gegner Bescheid.',
      done: 'Spiel abgesagt.',
    },
    statuses: {
      open: 'Einladung',
      accepted: 'Angenommen',
      declined: 'Abgelehnt',
      expired: 'Abgelaufen',
      cancelled: 'Abgesagt',
    },
  },
  inviteForm: {
    direct: {
      title: 'Zum Spiel einladen',
      explanation: 'Die Einladung gilt bis drei Stunden nach Spielbeginn.',
      startTime: 'Uhrzeit',
      placeholder: 'Lust auf ein paar Frames?',
      submit: 'Einladung senden',
      done: 'Einladung gesendet.',
    },
    open: {
      title: 'Offene Einladung',
      explanation: 'Wer zuerst annimmt, bekommt das Spiel.',
      startTime: 'Von',
      placeholder: 'Best of 5, jede Spielstärke.',
      submit: 'Einladung aushängen',
      done: 'Deine Einladung steht auf der Clubseite.',
    },
    day: 'Datum',
    endTime: 'Bis',
    venue: 'Club (optional)',
    message: 'Nachricht (optional)',
    offline: 'Zum Senden brauchst du eine Verbindung.',
    errors: {
      endsBeforeStart: 'Das Ende muss nach dem Beginn liegen.',
      inPast: 'Dieser Zeitpunkt ist schon vorbei.',
      tooFarAhead: 'Wähle ein Datum innerhalb eines Jahres.',
    },
  },
  venue: {
    openInvites: 'Offene Einladungen',
    postInvite: 'Einladen',
    noInvitesTitle: 'Keine offenen Einladungen',
    noInvitesMessage: 'Häng eine aus, dann kann jeder gegen dich antreten.',
    homePlayers: 'Spieler in diesem Club',
    noPlayersTitle: 'Noch keine Stammspieler',
    noPlayersMessage: 'Wähle ihn als Heimclub und mach den Anfang.',
  },
  inbox: {
    invitations: 'Einladungen',
    results: 'Ergebnisse zum Bestätigen',
    upcomingGames: 'Demnächst',
    sentInvites: 'Wartet auf Antwort',
    conversations: 'Unterhaltungen',
    gameWith: 'Spiel mit %{name}',
    openInvite: 'Offene Einladung',
    ownMessage: 'Du: %{body}',
    notSent: 'Nachricht nicht gesendet',
    unreadCount: {
      one: '1 ungelesene Nachricht',
      other: '%{count} ungelesene Nachrichten',
    },
    notificationsOff: {
      label: 'Mitteilungen aus',
      title: 'Mitteilungen einschalten?',
      message:
        'Ohne sie siehst du neue Nachrichten, Einladungen und Ergebnisse erst, wenn du Framecall öffnest.',
      openSettings: 'Handy-Einstellungen öffnen',
      dismiss: 'Nicht jetzt',
    },
    signedOut: {
      title: 'Verabrede dein nächstes Spiel',
      message:
        'Melde dich an und tausche Nachrichten, Einladungen und Ergebnisse aus.',
    },
    empty: {
      title: 'Noch nichts da',
      message:
        'Hier landen Nachrichten, Einladungen und Ergebnisse von anderen Spielern.',
    },
  },
  result: {
    outcomes: {
      won: 'Du hast gewonnen',
      lost: 'Du hast verloren',
      drawn: 'Unentschieden',
      unfinished: 'Nicht beendet',
    },
    question: 'In deine Bilanz übernehmen?',
    confirm: 'Bestätigen',
    confirmed: 'Das Match steht in deiner Bilanz.',
    declineTitle: 'Ergebnis ablehnen?',
    declineMessage:
      'Es kommt nicht in deine Bilanz und lässt sich nicht noch einmal senden.',
    declined: 'Ergebnis abgelehnt.',
  },
  thread: {
    title: 'Unterhaltung',
    emptyTitle: 'Du hast den Anstoß',
    emptyMessage: 'Schreib %{name} eine Nachricht oder schlag ein Spiel vor.',
    inputLabel: 'Nachricht',
    placeholder: 'Deine Nachricht',
    send: 'Senden',
    states: {sending: 'Wird gesendet …', sent: 'Gesendet', read: 'Gelesen'},
    failures: {
      connection: 'Wird gesendet, sobald du wieder online bist.',
      rateLimit:
        'Nicht gesendet. Du hast das Stundenlimit erreicht. Versuche es um %{time} Uhr wieder.',
      recipientUnavailable:
        'Nicht gesendet. Diese Person ist nicht erreichbar.',
      refused: 'Nicht gesendet.',
    },
    deleteTitle: 'Nachricht löschen?',
    deleteMessage: 'Sie wurde nicht gesendet.',
  },
  contacts: {
    title: 'Kontakt wählen',
    placeholder: 'Name',
    resultHint:
      'Wenn du das Match speicherst, bekommt dein Gegner das Ergebnis zum Bestätigen.',
    emptyTitle: 'Noch keine Kontakte',
    emptyMessage:
      'Hier stehen Spieler, mit denen du eine Nachricht oder Einladung ausgetauscht hast. Bis dahin tippst du einfach einen Namen ein.',
  },
  report: {
    titles: {
      player: 'Spieler melden',
      message: 'Nachricht melden',
      invite: 'Einladung melden',
      venue: 'Club melden',
    },
    explanation: 'Nur unsere Moderation sieht deine Meldung.',
    reason: 'Was stimmt nicht?',
    reasons: {
      abuse: 'Beleidigend',
      spam: 'Spam',
      incorrect: 'Falsche Angaben',
      other: 'Etwas anderes',
    },
    reasonRequired: 'Wähle einen Grund.',
    comment: 'Details (optional)',
    submit: 'Meldung senden',
    done: 'Danke. Wir sehen uns das an.',
  },
  rules: {
    title: 'Community-Regeln',
    heading: 'Fair wie am Tisch',
    introduction:
      'Beim Snooker sagt man eigene Fouls selbst an. Derselbe Anstand gilt auch hier.',
    firstPost: 'Bitte akzeptiere sie vor deinem ersten Beitrag.',
    respect: {
      title: 'Zeig Respekt',
      text: 'Keine Beleidigungen, Drohungen, Hetze oder sexuellen Inhalte.',
    },
    topic: {
      title: 'Bleib beim Snooker',
      text: 'Kein Spam, keine Werbung, keine Wetten.',
    },
    honesty: {
      title: 'Sei ehrlich',
      text: 'Nur echte Clubs, Breaks und Einladungen.',
    },
    safety: {
      title: 'Pass auf dich auf',
      text: 'Trefft euch im Club, und gib keine Daten anderer weiter.',
    },
    enforcement:
      'Melde oder blockiere alle, die sich nicht daran halten. Wir entfernen solche Inhalte und sperren die Konten.',
    accept: 'Regeln akzeptieren',
    accepted: 'Du hast diese Regeln akzeptiert.',
  },
};
